import {
  ALARM_FAMILY_BY_MODEL,
  formatCount,
  MODEL_LABELS,
  type Advice,
  type AlarmModel,
} from '@rowrose/contract';
import type { PushMessage } from './pushSender.ts';

export interface NotificationItem {
  vineyardId: string;
  vineyardName: string;
  model: AlarmModel;
  advice: Advice;
}

/** Keeps the payload below the push service's limit of 4,096 bytes. */
const MAX_LINE_COUNT = 4;

function joinLines(lines: string[]): string {
  const hiddenCount = lines.length - MAX_LINE_COUNT;
  return (
    hiddenCount > 0 ? [...lines.slice(0, MAX_LINE_COUNT), `and ${hiddenCount} more`] : lines
  ).join('\n');
}

/** Merges `items`, which must be non-empty and sorted by urgency, into one message. */
export function composeMessage(items: NotificationItem[]): PushMessage {
  const [first] = items;
  const channel = ALARM_FAMILY_BY_MODEL[first.model];
  const firstItemByVineyard = new Map<string, NotificationItem>();
  for (const item of items) {
    if (!firstItemByVineyard.has(item.vineyardId)) firstItemByVineyard.set(item.vineyardId, item);
  }

  if (firstItemByVineyard.size > 1) {
    return {
      title: `${formatCount(firstItemByVineyard.size, 'vineyard')} need attention`,
      body: joinLines(
        [...firstItemByVineyard.values()].map(
          ({ vineyardName, advice }) => `${vineyardName}: ${advice.headline}`,
        ),
      ),
      data: { kind: 'alarm_list' },
      channel,
    };
  }
  const otherLines = items
    .filter(({ model }) => model !== first.model)
    .map(({ model, advice }) => `${MODEL_LABELS[model]}: ${advice.headline}`);
  return {
    title: `${first.vineyardName}: ${first.advice.headline}`,
    body: joinLines([first.advice.detail, ...otherLines]),
    data: { kind: 'alarm', vineyard_id: first.vineyardId, model: first.model },
    channel,
  };
}
