/** What the player requests of the trainer. The trainer controller maps it to FTMS procedures. */
export type TrainerMode =
  | { kind: 'erg'; targetPowerW: number }
  /** ERG off: the rider's gears set the load. */
  | { kind: 'flat_road' }
  /** Paused, stalled or finished: as little load as the trainer allows. */
  | { kind: 'released' };
