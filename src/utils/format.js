const twoDigits = number => String(number).padStart(2, '0');

/** 75 → 1:15, and 3675 → 1:01:15. */
export function formatClock(seconds) {
  const whole = Math.max(0, Math.floor(seconds || 0));
  const hours = Math.floor(whole / 3600);
  const minutes = Math.floor(whole / 60) % 60;
  const lead = hours ? `${hours}:${twoDigits(minutes)}` : minutes;
  return `${lead}:${twoDigits(whole % 60)}`;
}

export const formatMoment = (time, language) =>
  new Date(time).toLocaleString(language === 'en' ? 'en-GB' : 'zh-HK', {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
  });

export const formatMoney = (amountMinor, currency) =>
  (amountMinor / 100).toLocaleString('en-HK', { style: 'currency', currency });

const LONGEST_FILE_NAME = 60;

/** A title as a file name that every file system accepts. */
export function fileNameFor(title, extension) {
  const safe = title.replace(/[\u0000-\u001f/\\:*?"<>|%#.]+/g, ' ').trim();
  const stem = [...safe].slice(0, LONGEST_FILE_NAME).join('').trim();
  return `${stem || 'untitled'}.${extension}`;
}
