import { writeHandlers } from '../../data/writeQueue/writeHandlers';

export function getWriteTitle(write) {
  return writeHandlers[write.type].getTitle(write.payload);
}
