export interface Room {
  /** In the unit of the places' weights. */
  capacity: number;
  /** What a place weighs before it has grown past that. */
  leastWeight: number;
  /** For how long a client who holds little may keep the server waiting while others need the room. */
  patienceMs: number;
}

export interface Holder {
  name: string;
  /** The most of the capacity that it may hold, from 0 to 1. */
  share: number;
}

export interface Occupant {
  /** Whether the server is waiting for the client, and not the other way round. */
  isStalled(): boolean;
  /** Its place has gone to another. */
  evict(): void;
}

interface Place {
  holder: Holder;
  weight: number;
  since: number;
}

/**
 * Bounds what clients hold at once. A newcomer who finds no room takes it from whoever keeps the server waiting and holds the most, oldest
 * first. So stalling shuts nobody out, not even those who count as the same holder.
 */
export class Places {
  /** Oldest first. */
  private readonly places = new Map<Occupant, Place>();
  private readonly heldBy = new Map<string, number>();
  private total = 0;

  constructor(
    private readonly room: Room,
    private readonly clock = () => performance.now()
  ) {}

  /** Gives the occupant a place of this weight, or changes the one that it has. False if there is no room, and it should leave. */
  hold(occupant: Occupant, holder: Holder, weight = 0): boolean {
    const before = this.places.get(occupant);
    const place = { holder, weight: Math.max(weight, this.room.leastWeight), since: before?.since ?? this.clock() };
    if (before) this.count(before, -1);
    this.places.set(occupant, place);
    this.count(place, 1);

    for (;;) {
      const isOverShare = this.weightOf(holder) > holder.share * this.room.capacity;
      if (!isOverShare && this.total <= this.room.capacity) return true;
      const victim = this.heaviestStalled(
        other => other !== place && (isOverShare ? other.holder.name === holder.name : this.yieldsTo(other, place))
      );
      if (!victim) return false;
      this.release(victim);
      victim.evict();
    }
  }

  release(occupant: Occupant): void {
    const place = this.places.get(occupant);
    this.places.delete(occupant);
    if (place) this.count(place, -1);
  }

  private weightOf({ name }: Holder): number {
    return this.heldBy.get(name) ?? 0;
  }

  private count({ holder, weight }: Place, sign: 1 | -1): void {
    const held = this.weightOf(holder) + sign * weight;
    if (held === 0) this.heldBy.delete(holder.name);
    else this.heldBy.set(holder.name, held);
    this.total += sign * weight;
  }

  /** Equals in a rush don't push each other out, or none of them might ever finish. */
  private yieldsTo(other: Place, newcomer: Place): boolean {
    const holdsMore = this.weightOf(other.holder) >= Math.max(2 * newcomer.weight, this.weightOf(newcomer.holder));
    return holdsMore || this.clock() - other.since >= this.room.patienceMs;
  }

  private heaviestStalled(mayYield: (place: Place) => boolean): Occupant | undefined {
    let heaviest: { occupant?: Occupant; held: number } = { held: 0 };
    for (const [occupant, place] of this.places) {
      const held = this.weightOf(place.holder);
      if (held > heaviest.held && mayYield(place) && occupant.isStalled()) heaviest = { occupant, held };
    }
    return heaviest.occupant;
  }
}
