import { parseSmallNumber } from '@incident/core/text/parseNumber';

export const typedNumber = (text: string, field: string) => parseSmallNumber(text, field) ?? null;
