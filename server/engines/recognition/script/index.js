import { Converter } from 'opencc-js';

export const toHongKong = Converter({ from: 'cn', to: 'hk' });
