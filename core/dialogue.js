// Lines of typed text that start with a name and a colon.
import { VOICES } from './voices.js';

export const MAX_ROLES = 20;
export const MAX_NAME_LENGTH = 24;

// A bullet, a time and bold marks may come before the name, and （笑） after it.
const LABEL = new RegExp(
  String.raw`^[^\S\n]{0,8}(?:[-*•>] )?(?:\[[\d:]{4,8}\] ?)?[*_【]{0,2}` +
    String.raw`(\p{L}[\p{L}\p{M}\d .'’·-]{0,${MAX_NAME_LENGTH - 1}}?)[*_】]{0,2}` +
    String.raw` ?(?:[（(][^（(）)\n]{1,20}[）)])?[^\S\n]?[:：︰﹕](?!//)[*_]{0,2}`,
  'gmu',
);
const FIELD =
  /(?:[日時时限]期|[時时][間间段]|地[點点址]|[費费]用?|[價价][錢钱格]?|[名金總总]?[額额]|[備备附]?[註注]|注意|事[項项由]|[電电][話话郵邮]|[傳传]真|[網网][址站]|查[詢询]|[報报]名|[對对]象|[內内]容|[主標标問问][題题旨]|名[稱称]|姓名|[編编]?[號号]碼?|[主協协承][辦办]|方[法式]|[詳详]情|截止|[聯联][絡络繫系]人?|[負负][責责]人|出席者?|摘要|[結结][論论果]|原因|材料|做法|天[氣气]|[溫温]度|提示|例[如子]|如下|[早午晚]餐|[上下中]午|晚上|(?:星期|[週周]).|[步驟骤]\d*)$|^(?:date|time|when|where|what|venue|place|location|address|fees?|price|cost|total|notes?|n\.?b\.?|p\.?s\.?|tel\.?|phone|fax|e-?mail|website|contact|subject|re|from|to|cc|title|topic|name|agenda|deadline|rsvp|summary|warning|tip|example|step \d+|day \d+|(?:mon|tues|wednes|thurs|fri|satur|sun)day)$/i;
const MALE =
  /(?:先生|[^醫医學学女]生|[男哥叔伯爸爺爷仔弟公強强明豪偉伟傑輝雄]|sir)$|^(?:mr|dad)\b/i;
const FEMALE =
  /[女太姐媽妈婆姨嬸婶妹芳玲欣怡美珍儀婷]$|^(?:mrs|ms|miss|m[ou]m)\b/i;
const PERSON =
  /^(?:[阿小老].{1,2}|[甲乙丙丁問问答我你佢A-Z]|[陳陈李張张黃黄何林王吳吴劉刘梁周鄭郑].{1,2})$|(?:[員员師师長长客人者]|主持|旁白|[醫医學学]生|[經经]理|老闆)\s?\d*$|^speaker/i;
const SPOKEN = /[。！？!?.…啦呀喎咩呢嗎吗吧囉㗎好」”"]\s*$/;

/** Each line's opening name: `[{start, end, name}]`, where `end` follows the colon. */
export const findLabels = text =>
  Array.from(text.matchAll(LABEL), ({ 0: label, 1: name, index }) => ({
    start: index,
    end: index + label.length,
    name: name.trim(),
  }));

const isNameSized = name =>
  name.split(' ').length <= 3 &&
  (name.match(/[\u3400-\u9fff]/g)?.length ?? 0) <= 6;

/** The people of a text that reads as a dialogue, as they first speak; else none. */
export function findNames(text) {
  const isTime = end => /^\d[:：]\d\d/.test(text.slice(end - 2, end + 2));
  const labels = findLabels(text).filter(
    ({ name, end }) => isNameSized(name) && !isTime(end),
  );
  const lines = labels.filter(({ name }) => !FIELD.test(name));
  const names = [...new Set(lines.map(({ name }) => name))];
  const isSpeech = ({ name, end }) =>
    [PERSON, MALE, FEMALE].some(pattern => pattern.test(name)) ||
    SPOKEN.test(/^.*/.exec(text.slice(end))[0]);
  const takeTurns = lines.length > names.length;
  // Among a notice's fields, 講者： is one more of them.
  const isNotice = !takeTurns && lines.length < labels.length;
  const isDialogue =
    names.length >= 2 &&
    names.length <= MAX_ROLES &&
    !isNotice &&
    (takeTurns ? lines.some(isSpeech) : lines.every(isSpeech));
  return isDialogue ? names : [];
}

/**
 * `[{name, voiceId}]`: each name's voice in `chosen`, or else one of `voice`'s
 * language that suits the name, or else the one of them that is least used.
 */
export function castRoles(names, voice, chosen) {
  const pair = [
    voice,
    VOICES.find(one => one.language === voice.language && one !== voice),
  ];
  const suited = name =>
    pair.find(({ gender }) => (gender === 'male' ? MALE : FEMALE).test(name));
  const known = new Map(Object.entries(chosen));
  const ids = names.map(name => known.get(name) ?? suited(name)?.id);
  const uses = ({ id }) => ids.filter(other => other === id).length;
  return names.map((name, index) => {
    ids[index] ??= pair[uses(pair[1]) < uses(pair[0]) ? 1 : 0].id;
    return { name, voiceId: ids[index] };
  });
}
