import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';

export function createLocalStorage(mediaDirectory: string): Disk {
  return new Disk(new FSDriver({ location: mediaDirectory, visibility: 'private' }));
}
