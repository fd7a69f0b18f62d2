import type { Connection } from './connection';
import type { ServerCopy } from './copy';
import type { DevicePorts } from './ports';
import type { Queue } from './queue';
import type { StatusBoard } from './status';
import type { View } from './view';

/** What the engine's workers share. */
export interface Parts {
  ports: DevicePorts;
  deviceId: string;
  connection: Connection;
  copy: ServerCopy;
  queue: Queue;
  view: View;
  board: StatusBoard;
}

export const instantNow = ({ now }: DevicePorts) => new Date(now()).toISOString();
