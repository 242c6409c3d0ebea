import { z } from 'zod';

export const id = z.uuid();
export const count = z.int().nonnegative();
export const time = z.iso.datetime();
