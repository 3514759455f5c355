import { NOT_FOUND } from "../collections/InternPool";
import type { Feed } from "../gtfs/readFeed";
import type { TransferEnd, TransferRule } from "../gtfs/readTransfers";

export const MIN_TRANSFER_SEC = 120;

function isScoped({ from, to }: TransferRule): boolean {
  return [from.route, from.trip, to.route, to.trip].some((id) => id !== null);
}

/**
 * Applies transfers.txt. The router knows transfers between stops only, so a platform gets one
 * more stop, a variant, for each route or trip that has rules of its own there.
 */
export class TransferRules {
  /** Variant `i` is the unscoped feed stop `i`; the scoped variants follow. */
  readonly variants: TransferEnd[];
  private readonly parentStops: number[];
  private readonly rulesByFromStop = new Map<number, TransferRule[]>();
  /** Per feed stop, the routes and trips that scoped rules name. */
  private readonly scopes = new Map<
    number,
    { routes: Set<number | null>; trips: Set<number | null> }
  >();
  private readonly variantIndexes = new Map<string, number>();

  constructor(private readonly feed: Feed) {
    this.variants = feed.stops.map((_, stop) => ({
      stop,
      route: null,
      trip: null,
    }));
    this.parentStops = feed.stops.map(({ parentId }) =>
      parentId ? feed.stopIds.findText(parentId) : NOT_FOUND,
    );
    feed.transferRules
      .filter(
        (rule) => !isScoped(rule) || rule.minDurationSec > MIN_TRANSFER_SEC,
      )
      .forEach((rule) => this.addRule(this.widenRule(rule)));
  }

  /** The variant of the feed stop `stop` at which `trip` of `route` calls. */
  getVariant(stop: number, route: number, trip: number): number {
    if (this.scopes.size === 0) {
      return stop;
    }
    const own = this.scopes.get(stop);
    const inherited = this.scopes.get(this.parentStops[stop]);
    const hasRouteRule = own?.routes.has(route) || inherited?.routes.has(route);
    const hasTripRule = own?.trips.has(trip) || inherited?.trips.has(trip);
    if (!hasRouteRule && !hasTripRule) {
      return stop;
    }
    const variant = { stop, route, trip: hasTripRule ? trip : null };
    const key = `${stop} ${route} ${variant.trip}`;
    const index =
      this.variantIndexes.get(key) ?? this.variants.push(variant) - 1;
    this.variantIndexes.set(key, index);
    return index;
  }

  /** The rules for transfers that leave `from`. */
  findRulesFrom(from: TransferEnd): TransferRule[] {
    return [from.stop, this.parentStops[from.stop]]
      .flatMap((stop) => this.rulesByFromStop.get(stop) ?? [])
      .filter((rule) => this.matchesEnd(rule.from, from));
  }

  /**
   * The feed's minimum for a transfer, or null if none of `rulesFrom` applies. A rule for a
   * platform overrides one for its station; a rule for a route or trip can only add time.
   */
  getMinDurationSec(
    rulesFrom: TransferRule[],
    from: TransferEnd,
    to: TransferEnd,
  ): number | null {
    const rules = rulesFrom.filter((rule) => this.matchesEnd(rule.to, to));
    if (rules.length === 0) {
      return null;
    }
    const getRank = (rule: TransferRule) =>
      Number(rule.from.stop === from.stop) + Number(rule.to.stop === to.stop);
    const topRank = Math.max(
      ...rules.filter((rule) => !isScoped(rule)).map(getRank),
    );
    return rules
      .filter((rule) => isScoped(rule) || getRank(rule) === topRank)
      .reduce((maxSec, rule) => Math.max(maxSec, rule.minDurationSec), 0);
  }

  private matchesEnd(ruleEnd: TransferEnd, variant: TransferEnd): boolean {
    return (
      (ruleEnd.stop === variant.stop ||
        ruleEnd.stop === this.parentStops[variant.stop]) &&
      (ruleEnd.route === null || ruleEnd.route === variant.route) &&
      (ruleEnd.trip === null || ruleEnd.trip === variant.trip)
    );
  }

  /** A trip's minimum time is applied to its route: a variant for every trip would be too many. */
  private widenRule(rule: TransferRule): TransferRule {
    const widenEnd = (end: TransferEnd) =>
      end.trip === null
        ? end
        : { ...end, route: this.feed.trips[end.trip].route, trip: null };
    return rule.minDurationSec === Infinity
      ? rule
      : { ...rule, from: widenEnd(rule.from), to: widenEnd(rule.to) };
  }

  private addRule(rule: TransferRule): void {
    const rules = this.rulesByFromStop.get(rule.from.stop) ?? [];
    rules.push(rule);
    this.rulesByFromStop.set(rule.from.stop, rules);
    for (const { stop, route, trip } of isScoped(rule)
      ? [rule.from, rule.to]
      : []) {
      const scope = this.scopes.get(stop) ?? {
        routes: new Set(),
        trips: new Set(),
      };
      scope.routes.add(route);
      scope.trips.add(trip);
      this.scopes.set(stop, scope);
    }
  }
}
