// Hermes has no Intl.PluralRules, without which "1 點" would fall back to English.
import 'intl-pluralrules';
import i18n from 'i18next';
import { initReactI18next } from 'react-i18next';
import { readSetting, writeSetting } from '../services/device/settings';
import { areas } from './areas';

const stringsIn = language =>
  Object.fromEntries(
    Object.entries(areas).map(([name, area]) => [name, area[language]]),
  );

const deviceLanguage = /^(zh|yue)/.test(
  Intl.DateTimeFormat().resolvedOptions().locale,
)
  ? 'zh-Hant'
  : 'en';

i18n.use(initReactI18next).init({
  resources: { en: stringsIn('en'), 'zh-Hant': stringsIn('zhHant') },
  lng: deviceLanguage,
  fallbackLng: 'en',
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

export const restoreLanguage = async () =>
  i18n.changeLanguage((await readSetting('language')) ?? deviceLanguage);

export async function chooseLanguage(language) {
  await writeSetting('language', language);
  await i18n.changeLanguage(language);
}

/** Strings outside a component: `translate('transcript:speaker', {number})`. */
export const translate = (key, values) => i18n.t(key, values);

const SERVER_CODE = /^[a-z_]+$/;

/** Looks the code up under every area's `errors`. The server's own English is never shown. */
export function describeError({ code, message, details }) {
  const key = `errors.${code}`;
  const ns = Object.keys(areas).find(name => i18n.exists(key, { ns: name }));
  return ns
    ? i18n.t(key, { ns, replace: { message, ...details } })
    : i18n.t('errors.unknown', {
        replace: { message: SERVER_CODE.test(code ?? '') ? code : message },
      });
}
