import {
  ALARM_FAMILY_BY_MODEL,
  deduplicateItems,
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
  const vineyardLines = deduplicateItems(items, ({ vineyardId }) => vineyardId).map(
    ({ vineyardName, advice }) => `${vineyardName}: ${advice.headline}`,
  );

  if (vineyardLines.length > 1) {
    return {
      title: `${formatCount(vineyardLines.length, 'vineyard')} need attention`,
      body: joinLines(vineyardLines),
      data: { kind: 'alarm_list' },
      channel,
    };
  }
  const otherLines = items
    .filter(({ model }) => model !== first.model)
    .map(({ model, advice }) => `${MODEL_LABELS[model]}: ${advice.headline}`);
  return {
    title: vineyardLines[0],
    body: joinLines([first.advice.detail, ...otherLines]),
    data: { kind: 'alarm', vineyard_id: first.vineyardId, model: first.model },
    channel,
  };
}
