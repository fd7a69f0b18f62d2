import { DAY, MINUTE } from '@incident/core/time/calendar';
import type { TimeSource } from './timeSource';

/** Less than this is drift, or the time that a restart takes. */
const SMALLEST_JUMP = MINUTE;
/** How long the server must run after a jump before it forgets what the clock said until then. */
const DOUBT_LASTS = 7 * DAY;
/** A server is rarely off, or asleep, for longer. */
const LONGEST_LIKELY_GAP = 90 * DAY;

/** Measured against the jump, since a course that crossed a restart lacks the time that the server was off. */
const isNear = (distance: number, jump: number) => Math.abs(distance) < Math.abs(jump) / 10;

/** What the time would be if the clock had not jumped. Both numbers are relative to the running time. */
interface Course {
  offset: number;
  heldUntil: number;
}

/** The courses as times, oldest first, each with how long it is still held. The last is the clock itself. */
export type ClockMemory = { time: number; heldFor: number }[];

/**
 * The system's clock, and how far it can be trusted. After a jump nobody can tell whether the old or the new
 * time is true, so for a week both count: the true time lies between `earliest` and `latest`.
 */
export class Clock {
  /** Told of each jump, in milliseconds ahead. Across a restart, the time that the server was off is part of it. */
  onJump: (by: number, acrossRestart: boolean) => void = () => {};
  private running: number;
  private offset: number;
  private former: Course[];
  private isResuming: boolean;

  constructor(
    private readonly source: TimeSource,
    memory: ClockMemory = [],
  ) {
    this.running = source.running();
    this.former = memory.map(({ time, heldFor }) => ({
      offset: time - this.running,
      heldUntil: this.running + heldFor,
    }));
    this.offset = this.former.pop()?.offset ?? source.wall() - this.running;
    this.isResuming = memory.length > 0;
  }

  /** What the clock says. For stamps, for "today", and for whatever comes right again when the clock does. */
  readonly now = (): number => {
    const wall = this.source.wall();
    this.running = this.source.running();
    const [from, acrossRestart] = [this.offset, this.isResuming];
    this.offset = wall - this.running;
    this.isResuming = false;
    if (Math.abs(this.offset - from) >= SMALLEST_JUMP) {
      this.noteJump(from);
      this.onJump(this.offset - from, acrossRestart);
    }
    return wall;
  };

  /** It is surely this late. For whatever cannot be undone: deleting by age, and ending a sign-in. */
  readonly earliest = (): number => Math.min(...this.times());

  /** It is surely no later. For setting the end of an invite or link, and for refusing one that has ended. */
  readonly latest = (): number => Math.max(...this.times());

  /** Follows every jump but one of months. For announcing that a day has come. */
  readonly likely = (): number =>
    this.times().reduce((held, time) => (Math.abs(time - held) > LONGEST_LIKELY_GAP ? held : time));

  /** Whether the clock shows a time before this program was installed. */
  get isBeforeInstall(): boolean {
    return this.now() < this.source.installedAt - DAY;
  }

  /** How far the clock is ahead, going by a device whose own clock sides with the time before a jump. Else 0. */
  errorSeenBy(deviceTime: number): number {
    const now = this.now();
    const isWitness =
      this.times().some((time) => isNear(deviceTime - time, now - time)) ||
      (this.isBeforeInstall && deviceTime >= this.source.installedAt);
    return isWitness ? now - deviceTime : 0;
  }

  get memory(): ClockMemory {
    const time = this.now();
    const { running } = this;
    return [
      ...this.held().map(({ offset, heldUntil }) => ({
        time: running + offset,
        heldFor: heldUntil - running,
      })),
      { time, heldFor: 0 },
    ];
  }

  private held = () => this.former.filter(({ heldUntil }) => heldUntil > this.running);

  private times(): number[] {
    const now = this.now();
    return [...this.held().map(({ offset }) => Math.round(this.running + offset)), now];
  }

  private noteJump(from: number) {
    const courses = [...this.held(), { offset: from, heldUntil: this.running + DOUBT_LASTS }];
    const distances = courses.map(({ offset }) => Math.abs(offset - this.offset));
    const nearest = Math.min(...distances);
    // A clock that comes back to an earlier course was wrong in between.
    const isBack = isNear(nearest, this.offset - from);
    this.former = (isBack ? courses.slice(0, distances.indexOf(nearest) + 1) : courses)
      .filter(({ offset }) => Math.abs(offset - this.offset) >= SMALLEST_JUMP)
      .filter(({ offset }) => this.running + offset >= this.source.installedAt - DAY);
  }
}
