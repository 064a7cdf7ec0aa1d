// Each language's name in a prompt, a worked `example`, and a `trial` sentence with the
// patterns that any fair translation of it matches. All are model-written.
const CHINESE = {
  name: 'Chinese',
  example: '恐怕那家商店已经关门了。',
  trial: '我妹妹昨天在车站丢了钥匙。',
  marks: [/[妹姐]/, /昨/, /站/, /[钥鑰]匙/],
};

export const LANGUAGES = {
  yue: {
    name: 'Cantonese',
    example: '我怕嗰間舖頭已經閂咗門喇。',
    trial: '我細妹尋日喺車站唔見咗條鎖匙。',
    marks: [/妹|家姐/, /[尋琴噚]日/, /喺.*站/, /咗.*匙/],
  },
  cmn: CHINESE,
  'zh-Hant': CHINESE,
  'zh-Hans': CHINESE,
  en: {
    name: 'English',
    example: "I'm afraid that shop has already closed.",
    trial: 'My younger sister lost her keys at the station yesterday.',
    marks: [/sister/i, /yesterday/i, /station|stop/i, /key/i],
  },
  ja: {
    name: 'Japanese',
    example: '残念ですが、あの店はもう閉まっています。',
    trial: '妹は昨日、駅で鍵をなくしました。',
    marks: [/妹/, /昨日/, /駅/, /(鍵|キー)を/],
  },
  ko: {
    name: 'Korean',
    example: '아쉽지만 그 가게는 이미 문을 닫았어요.',
    trial: '제 여동생은 어제 역에서 열쇠를 잃어버렸어요.',
    marks: [/동생/, /어제/, /역/, /열쇠|키를/],
  },
  fr: {
    name: 'French',
    example: 'Je crains que ce magasin ne soit déjà fermé.',
    trial: 'Ma petite sœur a perdu ses clés à la gare hier.',
    marks: [/s(œ|oe)ur/i, /hier/i, /gare|station/i, /clé|clef/i],
  },
  de: {
    name: 'German',
    example: 'Ich fürchte, der Laden hat schon geschlossen.',
    trial:
      'Meine kleine Schwester hat gestern am Bahnhof ihre Schlüssel verloren.',
    marks: [/schwester/i, /gestern/i, /bahnhof|station/i, /schlüssel/i],
  },
  es: {
    name: 'Spanish',
    example: 'Me temo que esa tienda ya ha cerrado.',
    trial: 'Mi hermana pequeña perdió ayer las llaves en la estación.',
    marks: [/hermana/i, /ayer/i, /estación/i, /llave/i],
  },
  id: {
    name: 'Indonesian',
    example: 'Sayangnya toko itu sudah tutup.',
    trial: 'Adik perempuan saya kehilangan kuncinya di stasiun kemarin.',
    marks: [/adik/i, /kemarin/i, /stasiun/i, /kunci/i],
  },
  tl: {
    name: 'Filipino',
    example: 'Pasensiya na, sarado na ang tindahang iyon.',
    trial: 'Nawala ng kapatid kong babae ang susi niya sa istasyon kahapon.',
    marks: [/kapatid/i, /kahapon/i, /[ie]stasyon/i, /susi/i],
  },
  th: {
    name: 'Thai',
    example: 'เกรงว่าร้านนั้นปิดไปแล้ว',
    trial: 'เมื่อวานน้องสาวของฉันทำกุญแจหายที่สถานี',
    marks: [/น้อง/, /เมื่อวาน/, /สถานี/, /กุญแจ/],
  },
  vi: {
    name: 'Vietnamese',
    example: 'Tôi e rằng cửa hàng đó đã đóng cửa rồi.',
    trial: 'Hôm qua em gái tôi làm mất chìa khóa ở nhà ga.',
    marks: [/em gái/i, /hôm qua/i, /ga|trạm/i, /chìa/i],
  },
};

export const TARGETS = Object.keys(LANGUAGES).filter(id => id !== 'cmn');
// Whisper hears Filipino too poorly.
export const SPOKEN = Object.keys(LANGUAGES).filter(
  id => !/^(zh-|tl)/.test(id),
);
