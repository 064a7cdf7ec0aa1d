import { anyOf } from './rules.js';

// Signs, then English (one/many), Hong Kong, mainland and Taiwan names.
// A missing name is the one before it. `#` marks the figure's place if it is not first.
const TABLE = [
  ['km KM Km', 'kilometre', '公里'],
  ['m', 'metre', '米', '米', '公尺'],
  ['cm CM', 'centimetre', '厘米', '厘米', '公分'],
  ['mm MM', 'millimetre', '毫米', '毫米', '公釐'],
  ['nm', 'nanometre', '納米', '納米', '奈米'],
  ['μm', 'micrometre', '微米'],
  ['mi', 'mile', '英里'],
  ['ft', 'foot/feet', '呎', '英尺', '英呎'],
  ['inch', 'inch/inches', '吋', '英寸', '吋'],
  ['m2 sqm', 'square metre', '平方米', '平方米', '平方公尺'],
  ['km2', 'square kilometre', '平方公里'],
  ['cm2', 'square centimetre', '平方厘米', '平方厘米', '平方公分'],
  [
    'ft2 sqft sq.ft sq_ft sq._ft',
    'square foot/square feet',
    '平方呎',
    '平方英尺',
  ],
  ['m3', 'cubic metre', '立方米', '立方米', '立方公尺'],
  ['ha', 'hectare', '公頃'],
  ['kg KG Kg', 'kilogram', '公斤'],
  ['g', 'gram', '克', '克', '公克'],
  ['mg', 'milligram', '毫克'],
  ['μg ug mcg', 'microgram', '微克'],
  ['mmol', 'millimole', '毫摩爾', '毫摩爾', '毫莫耳'],
  ['μmol', 'micromole', '微摩爾', '微摩爾', '微莫耳'],
  ['dL dl', 'decilitre', '分升'],
  ['μL μl', 'microlitre', '微升'],
  ['IU', 'international unit', '國際單位'],
  ['kJ', 'kilojoule', '千焦'],
  ['MW', 'megawatt', '兆瓦'],
  ['kPa', 'kilopascal', '千帕'],
  ['cm3', 'cubic centimetre', '立方厘米', '立方厘米', '立方公分'],
  ['bpm', 'beat per minute/beats per minute', '每分鐘#次'],
  ['rpm', 'revolution per minute/revolutions per minute', '每分鐘#轉'],
  ['lb lbs', 'pound', '磅'],
  ['oz', 'ounce', '安士', '盎司'],
  ['L l', 'litre', '公升', '升', '公升'],
  ['ml mL ML', 'millilitre', '毫升'],
  [
    'km/h km/hr KM/H kph kmh',
    'kilometre per hour/kilometres per hour',
    '每小時#公里',
  ],
  ['mph', 'mile per hour/miles per hour', '每小時#英里'],
  [
    'm/s',
    'metre per second/metres per second',
    '每秒#米',
    '每秒#米',
    '每秒#公尺',
  ],
  ['h hr hrs', 'hour', '小時'],
  ['min mins', 'minute', '分鐘'],
  ['s sec secs', 'second', '秒'],
  ['ms', 'millisecond', '毫秒'],
  ['W', 'watt', '瓦'],
  ['kW KW kw', 'kilowatt', '千瓦'],
  ['kWh kwh', 'kilowatt hour', '千瓦時'],
  ['V', 'volt', '伏特', '伏', '伏特'],
  ['mAh', 'milliamp hour', '毫安時'],
  ['Hz', 'hertz/hertz', '赫茲'],
  ['kHz', 'kilohertz/kilohertz', '千赫'],
  ['MHz', 'megahertz/megahertz', '兆赫'],
  ['GHz', 'gigahertz/gigahertz', ' gigahertz '],
  ['dB', 'decibel', '分貝'],
  ['kcal', 'kilocalorie', '千卡', '千卡', '大卡'],
  ['cal', 'calorie', '卡路里'],
  ['hPa', 'hectopascal', '百帕'],
  [
    'mmHg',
    'millimetre of mercury/millimetres of mercury',
    '毫米水銀柱',
    '毫米汞柱',
  ],
  ['pc pcs', 'piece', '件'],
  ['KB kB', 'kilobyte', ' KB '],
  ['MB', 'megabyte', ' MB '],
  ['GB', 'gigabyte', ' GB '],
  ['TB', 'terabyte', ' TB '],
  ['Mbps', 'megabit per second/megabits per second', ' MBPS '],
  ['°C °c', 'degree Celsius/degrees Celsius', '攝氏#度', '攝氏度', '攝氏#度'],
  [
    '°F °f',
    'degree Fahrenheit/degrees Fahrenheit',
    '華氏#度',
    '華氏度',
    '華氏#度',
  ],
  ['°', 'degree', '度'],
  ['%', 'percent/percent', '百分之#'],
  ['‰', 'per thousand/per thousand', '千分之#'],
];

const UNITS = new Map(
  TABLE.flatMap(([signs, english, yue, cmn = yue, taiwan = cmn]) => {
    const [one, many = `${one}s`] = english.split('/');
    const names = { en: { one, many }, yue, cmn, 'cmn-TW': taiwan };
    return signs.split(' ').map(sign => [sign.replace('_', ' '), names]);
  }),
);

export const UNIT = `${anyOf(UNITS.keys())}(?:(?<![A-Za-z\\d])|(?![A-Za-z'])(?:(?<!\\d)|(?!\\d)))`;

export const unitName = (sign, language) => UNITS.get(sign)[language];
