import { BENCH_NOW_MS } from '@rowrose/dev/src/bench/benchSeason.ts';
import {
  copyTemplate,
  createTemplateVineyards,
  saveTemplate,
} from '@rowrose/dev/src/bench/population.ts';
import { computePercentile } from '@rowrose/dev/src/bench/timing.ts';
import { beforeAll, beforeEach, expect, it } from 'vitest';
import { setUpBrowserApp } from './support/browserApp.ts';

// A benchmark, run by `npm run bench:screens`. It prints times and asserts none.

const { backend, openApp } = setUpBrowserApp();
let grower;

/** Runs in the page: clicks `element`, and resolves at the first frame that contains `expectedText`. */
async function measureTapMs(element, expectedText) {
  const startMs = performance.now();
  element.click();
  do {
    await new Promise(globalThis.requestAnimationFrame);
    if (performance.now() - startMs > 10_000)
      throw new Error(`Timeout waiting for "${expectedText}"`);
  } while (!globalThis.document.body.textContent.includes(expectedText));
  return performance.now() - startMs;
}

/** Runs in the page: scrolls the list around `element` to its end, and returns each frame's duration. */
async function measureScrollFramesMs(element) {
  const POINTS_PER_FRAME = 60;
  let list = element;
  while (list.scrollHeight < 10 * list.clientHeight) list = list.parentElement;
  const framesMs = [];
  while (list.scrollTop + list.clientHeight < list.scrollHeight - 1) {
    const startMs = performance.now();
    list.scrollTop += POINTS_PER_FRAME;
    await new Promise(globalThis.requestAnimationFrame);
    framesMs.push(performance.now() - startMs);
  }
  return framesMs;
}

function printTimes(name, timesMs) {
  const [medianMs, p95Ms] = [0.5, 0.95].map((fraction) =>
    Math.round(computePercentile(timesMs, fraction)),
  );
  process.stdout.write(
    `${name}: median ${medianMs} ms, p95 ${p95Ms} ms, ${timesMs.length} samples\n`,
  );
}

const setBenchClock = () => backend.setClock(new Date(BENCH_NOW_MS).toISOString());

beforeEach(setBenchClock);
beforeAll(async () => {
  await setBenchClock();
  grower = await backend.createUser();
  await createTemplateVineyards(backend.services, (await grower.get('/account')).body);
  await saveTemplate(backend.services.db);
  await copyTemplate(backend.services.db, 2, 30);
});

it('opens cached dashboards and saves a spray in each', async () => {
  const app = await openApp(grower, { height: 2_000 });
  const openTimesMs = [];
  const saveTimesMs = [];
  for (const { name } of await grower.listItems('/vineyards')) {
    await app.page.waitForTimeout(500);
    openTimesMs.push(await app.findText(name).evaluate(measureTapMs, 'Infections'));
    await app.tapButton(/Log a spray/);
    await app.tapButton('Find a product');
    await app.tapButton(/^Ametoctradin/);
    await app.fillField('Dose', '1');
    if (await app.findText('Just now').count()) await app.tapButton('Just now');
    saveTimesMs.push(await app.findText('Save operation').evaluate(measureTapMs, 'Cover 1.00'));
    await app.tapButton('Back');
  }
  printTimes('Open a cached dashboard', openTimesMs);
  printTimes('Save a spray until the new verdict shows', saveTimesMs);
  expect(saveTimesMs).toHaveLength(10);
});

it('scrolls through 300 vineyards', async () => {
  const technician = await backend.createUser('technician');
  await backend.queryRows(
    "INSERT INTO links (grower_id, user_id, role, granted_at) SELECT owner_id, $1, 'technician', now() FROM farms",
    [technician.id],
  );
  expect(await technician.listItems('/vineyards')).toHaveLength(300);
  const app = await openApp(technician);
  printTimes(
    'Frame while scrolling 300 vineyards',
    await app
      .findText(/^Block/)
      .first()
      .evaluate(measureScrollFramesMs),
  );
});
