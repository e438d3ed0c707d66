import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { COIMBRA, PORTO } from '@/testing/client';
import { DAY, HOUR, shift, wall } from '@/testing/properties';
import { useSite } from '@/testing/test-site';

// The model writes every date out in full, and knows nothing of runs. Its clock is Lisbon's wall clock, as text.

const site = useSite({ RATE_LIMIT_SCALE: '1000' });
const WEEK = 7 * DAY;
const WEEKS_MODELLED = 30;
const VENUES = [
  { venueName: 'Coimbra hall', ...COIMBRA },
  { venueName: 'Porto hall', ...PORTO },
];

const changes = fc.record(
  {
    title: fc.constantFrom('Title A', 'Title B', 'Title C'),
    venue: fc.constantFrom(...VENUES),
    act: fc.constantFrom('Act A', 'Act B'),
    moveHours: fc.constantFrom(-168, -24, -2, -1, 1, 2, 24, 168),
  },
  { requiredKeys: [] },
);
const which = fc.nat(3);
const steps = fc.array(
  fc.oneof(
    fc.record({ kind: fc.constant('series'), which: fc.option(which, { freq: 2 }), changes }),
    fc.record({ kind: fc.constant('alone'), which, changes }),
    fc.record({ kind: fc.constantFrom('cancel', 'mark', 'mark'), which }),
    fc.record({ kind: fc.constant('wait'), hours: fc.constantFrom('into the next', 'into the next', 2, 30, 100) }),
  ),
  { minLength: 8, maxLength: 14 },
);

const dayOf = ({ start }) => start.slice(0, 10);
const endOf = ({ start }) => shift(start, 6 * HOUR);
const hoursBetween = (a, b) => Math.abs(Date.parse(`${a}Z`) - Date.parse(`${b}Z`)) / HOUR;

/** The dates after an edit, or the code that refuses it. */
function edited(dates, target, { moveHours, ...facts }, alone, now) {
  const start = moveHours && shift(target.start, moveHours * HOUR);
  if (start && target.start <= now) return 'night_started';
  const after = dates.map((date) => {
    if (alone ? date !== target : date.number < target.number) return date;
    const values = { ...facts, ...(start && { start: shift(start, (date.number - target.number) * WEEK) }) };
    const applied = Object.entries(values).filter(([field]) => alone || !date.own.includes(field));
    return { ...date, ...Object.fromEntries(applied), own: alone ? [...date.own, ...Object.keys(values)] : date.own };
  });
  for (const [at, date] of after.entries()) {
    if (date.start !== dates[at].start && date.start <= now) return 'invalid';
    if (at > 0 && dayOf(date) <= dayOf(after[at - 1])) return 'date_taken';
  }
  return after;
}

test('random edits, cancellations, marks and passing time agree with a model, and no started date changes through the series', async () => {
  const organizer = await site.organizer();
  const outcomes = new Set();

  async function play(script) {
    // Autumn to spring, clear of the clock changes, which series.test.ts covers.
    vi.setSystemTime(new Date('2026-11-02T12:00Z'));
    const student = await site.member();
    const first = { title: 'Title A', venue: VENUES[0], act: 'Act A', start: '2026-11-05T23:00' };
    const night = await organizer.publish({
      weekly: true,
      title: first.title,
      ...first.venue,
      startAt: first.start,
      lineup: [{ name: first.act }],
    });
    const path = `/nights/${night.id}`;
    let dates = Array.from({ length: WEEKS_MODELLED }, (_, number) => ({
      ...first,
      number,
      start: shift(first.start, number * WEEK),
      own: [],
    }));
    const now = () => wall(Date.now(), 'Europe/Lisbon');
    const unended = () => dates.filter((date) => endOf(date) > now());
    const isOpen = (date) => date.start <= shift(now(), 60 * DAY);
    const started = () =>
      Promise.all(
        dates.filter(({ start }) => start <= now()).map((date) => student.get(`${path}?occurrenceDate=${dayOf(date)}`)),
      );

    async function edit({ kind, which, changes }) {
      const target = which === null ? dates.find(({ start }) => start > now()) : unended()[which];
      if (!isOpen(target)) return;
      const { title, venue, act, moveHours } = changes;
      const body = {
        title,
        ...venue,
        lineup: act && [{ name: act }],
        startAt: moveHours && shift(target.start, moveHours * HOUR),
      };
      const [before, alertsBefore] = [await started(), await student.list('/notifications')];
      const { error } = await (kind === 'alone'
        ? organizer.send('PATCH', `${path}/dates/${dayOf(target)}`, body)
        : organizer.send('PATCH', path, { ...body, fromDate: which === null ? undefined : dayOf(target) }));

      const expected =
        kind === 'series' && target.start <= now()
          ? 'night_started'
          : edited(dates, target, changes, kind === 'alone', now());
      outcomes.add(`${kind} ${error?.code ?? 'saved'}`);
      expect(error?.code).toBe(typeof expected === 'string' ? expected : undefined);
      if (!error) dates = expected;
      // The weekday that it repeats on speaks of the later dates.
      if (kind === 'series')
        expect(await started()).toEqual(before.map((was) => ({ ...was, weeklyOn: expect.any(Number) })));

      const misled = unended().filter(
        ({ known, start, venue }) => known && (hoursBetween(known.start, start) > 1 || known.venue !== venue),
      );
      const news = (await student.list('/notifications')).filter(
        ({ id }) => !alertsBefore.some((old) => old.id === id),
      );
      expect(news).toMatchObject(
        misled
          .slice(0, 1)
          .map(({ start, venue }) => ({ kind: 'night_changed', localStart: start, venueName: venue.venueName })),
      );
      for (const date of misled) date.known = { ...date };
    }

    for (const step of script) {
      const target = unended()[step.which];
      if (step.kind === 'wait') {
        const next = dates.find(({ start }) => start > now());
        vi.setSystemTime(step.hours > 0 ? Date.now() + step.hours * HOUR : Date.parse(`${next.start}Z`) + HOUR);
      } else if (step.changes) await edit(step);
      else if (!isOpen(target)) continue;
      else if (step.kind === 'cancel') {
        await organizer.delete(`${path}/dates/${dayOf(target)}`);
        dates = dates.filter((date) => date !== target);
      } else {
        await student.go(night, dayOf(target));
        target.known ??= { ...target };
      }

      const shown = (date) => ({ localStart: date.start, title: date.title, venueName: date.venue.venueName });
      const open = unended().filter(isOpen).slice(0, 5);
      expect((await student.list(`${path}/dates`)).slice(0, open.length)).toMatchObject(
        open.map((date) => ({ ...shown(date), going: Boolean(date.known), goingCount: Number(Boolean(date.known)) })),
      );
      const [next] = unended();
      expect(await student.list('/nights/pins')).toMatchObject([{ ...shown(next), lat: next.venue.lat }]);
      expect(await student.get(path)).toMatchObject({ ...shown(next), lineup: [{ name: next.act }] });
      expect((await student.get('/me')).goingCount).toBe(
        dates.filter((date) => date.known && endOf(date) <= now()).length,
      );
    }
    await organizer.delete(path);
  }

  await fc.assert(fc.asyncProperty(steps, play), { seed: 2027, numRuns: 40, endOnFailure: true });
  expect([...outcomes]).toEqual(
    expect.arrayContaining(['series saved', 'alone saved', 'series night_started', 'alone date_taken']),
  );
});
