import type { Clock } from '../services';

export const clock: Clock = { getCurrentTime: () => new Date() };
