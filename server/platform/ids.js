import {customAlphabet} from 'nanoid';

/** 62 random bits, in characters that are safe in any address. */
export const newId = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 12);
