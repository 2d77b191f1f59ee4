import { listBuckets, summarizeSeries } from './dailySeries';
import { getPeriod } from './periods';

const TODAY = '2027-01-22';

const createSeries = (values: Record<string, number>, growsDuringDay = true) => ({
  valuesByDate: new Map(Object.entries(values)),
  growsDuringDay,
});

describe('summarizeSeries', () => {
  it('averages only the days that have data', () => {
    const series = createSeries({ '2027-01-17': 2000, '2027-01-20': 1800 });

    expect(summarizeSeries(series, TODAY)).toMatchObject({ average: 1900, averagedDayCount: 2 });
  });

  it('counts a logged zero', () => {
    const series = createSeries({ '2027-01-19': 80, '2027-01-20': 0 });

    expect(summarizeSeries(series, TODAY).average).toBe(40);
  });

  it('leaves today out of the average of a total that still grows', () => {
    const series = createSeries({ '2027-01-21': 2000, [TODAY]: 400 });

    expect(summarizeSeries(series, TODAY).average).toBe(2000);
  });

  it('includes today in the average of a final value', () => {
    const series = createSeries({ '2027-01-21': 480, [TODAY]: 420 }, false);

    expect(summarizeSeries(series, TODAY).average).toBe(450);
  });
});

describe('listBuckets', () => {
  it('gives a day without data no value', () => {
    const buckets = listBuckets(
      createSeries({ [TODAY]: 400 }),
      getPeriod('7d', TODAY, TODAY),
      TODAY,
    );

    expect(buckets.map((bucket) => bucket.value)).toEqual([
      null,
      null,
      null,
      null,
      null,
      null,
      400,
    ]);
  });

  it('gives a month its daily average', () => {
    const series = createSeries({ '2026-02-01': 2000, '2026-02-28': 1000 });

    const [firstBucket] = listBuckets(series, getPeriod('12m', TODAY, TODAY), TODAY);

    expect(firstBucket).toMatchObject({ startDate: '2026-02-01', value: 1500 });
  });
});
