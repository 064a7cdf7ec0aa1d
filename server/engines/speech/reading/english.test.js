// Expected forms are model-labelled.
import { says } from './testing/index.js';

const spoken = (kind, table) => says('en', kind, table);

spoken(
  'money',
  `
  $1 → one dollar ¦ $0.99 → ninety nine cents ¦ $1.5M → one point five million dollars
  a $5 note → a five dollar note ¦ $10-20 → ten to twenty dollars ¦ $20/hour → twenty dollars per hour
  £3.50 → three pounds and fifty pence ¦ €1,000 → one thousand euros ¦ 50¢ → fifty cents
  100 USD → one hundred US dollars ¦ HK$1.5 billion → one point five billion Hong Kong dollars
  50p → fifty pence ¦ $9/mo → nine dollars per month ¦ $4/kg → four dollars per kilogram`,
);

spoken(
  'dates and years',
  `
  25/12/2026 → the twenty fifth of December twenty twenty six
  Jan 6, 2027 → January sixth twenty twenty seven ¦ March 3-5 → March third to fifth
  on the 1st of May → on the first of May ¦ Mon-Fri → Monday to Friday
  in 1999 → in nineteen ninety nine ¦ in 2005 → in two thousand five ¦ In 1066 → in ten sixty six
  1990s → nineteen nineties ¦ 2019-2024 → twenty nineteen to twenty twenty four
  2000 people → two thousand people ¦ 1500 → one thousand five hundred`,
);

spoken(
  'times',
  `
  9am-5pm → nine AM to five PM ¦ 12:00 → twelve o'clock ¦ 14:30 → fourteen thirty
  at 3:00 p.m. → at three PM ¦ at 5 amazing parks → at five amazing parks`,
);

spoken(
  'phone numbers and codes',
  `
  Call 2345 6789 → call two three four five six seven eight nine ¦ call 911 → call nine one one
  (555) 123-4567 → five five five one two three four five six seven ¦ Room 101 → room one zero one
  23/F → twenty third floor ¦ G/F → ground floor ¦ v1.2.3 → v one point two point three
  john.doe@example.com → john dot doe at example dot com
  See https://example.com/a?b=1. → see example dot com`,
);

spoken(
  'quantities',
  `
  3-5 days → three to five days ¦ 10-15% → ten to fifteen percent ¦ 1 km → one kilometre
  a 5 km run → a five kilometre run ¦ -3°C → minus three degrees Celsius
  60 mph → sixty miles per hour ¦ 2 3/4 → two and three quarters ¦ 6'2" → six foot two
  1,000,000 → one million ¦ COVID-19 → COVID nineteen ¦ 24/7 → twenty four seven ¦ #1 → number one
  a 27" screen → a twenty seven inch screen ¦ 5m users → five million users ¦ 5m across → five metres across
  wait 30s → wait thirty seconds ¦ her 30s → her thirties ¦ 2h30m → two hours thirty minutes
  4.5/5 → four point five out of five ¦ 80 km/h → eighty kilometres per hour`,
);

spoken(
  'abbreviations',
  `
  Mr. and Mrs. Lee → Mister and Missus Lee ¦ e.g. this → for example this ¦ No. 5 → number five
  St. John lives on Main St. → Saint John lives on Main Street ¦ R&D → R and D
  Henry VIII → Henry the eighth ¦ World War II → World War two
  pls come w/ me → please come with me ¦ Jan-Mar → January to March`,
);

says(
  'en',
  'routes, rates, pages and hours',
  `
  Take bus 101 or 296A → Take bus one zero one or two nine six A ¦ Page 1/2 → Page one of two
  It is $15/30 mins → It is fifteen dollars per thirty minutes ¦ She ran a 10K → She ran a ten K
  It was 80µg/m³ → It was eighty micrograms per cubic metre ¦ P.1-P.6 pupils → P one to P six pupils
  Rate: P-2.25% → Rate P minus two point two five percent ¦ Deadline: 15/11 → Deadline the fifteenth of November
  Open 0900-1800 → Open nine o'clock to eighteen hundred`,
);
