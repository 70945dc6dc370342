export interface DirectionConditions {
  /** Each packet is dropped independently with this probability. */
  lossPercent?: number;
  rateKbps?: number;
}

export interface LinkConditions {
  uplink?: DirectionConditions;
  downlink?: DirectionConditions;
  /** Drops every packet, without telling either end. */
  isDown?: boolean;
  /** If set, a firewall lets the client reach only these server ports. */
  openPorts?: { tcp: number[] | 'all'; udp: number[] };
}

// The queue of a rate-limited link holds this much traffic, and then drops from the tail.
const QUEUE_LATENCY_MS = 200;
const BURST_BYTES = 3000;

// The router's interface towards each end.
const OUTPUT_INTERFACES = { uplink: 'wan', downlink: 'lan' } as const;
const DIRECTIONS = ['uplink', 'downlink'] as const;

function buildPortRule(protocol: string, ports: number[] | 'all'): string {
  if (ports === 'all') {
    return '';
  }
  const match = ports.length > 0 ? `${protocol} dport != { ${ports.join()} }` : `meta l4proto ${protocol}`;
  return `oifname wan ${match} drop`;
}

/** The script that replaces the router's conditions. */
export function buildConditionsScript(conditions: LinkConditions): string {
  const lossRules = DIRECTIONS.map((direction) => {
    const lossPercent = conditions.isDown ? 100 : (conditions[direction]?.lossPercent ?? 0);
    const match = `numgen random mod 100 <= ${lossPercent - 1}`;
    return lossPercent > 0 ? `oifname ${OUTPUT_INTERFACES[direction]} ${match} drop` : '';
  });
  const portRules = Object.entries(conditions.openPorts ?? {}).map(([protocol, ports]) =>
    buildPortRule(protocol, ports),
  );
  const queueCommands = DIRECTIONS.map((direction) => {
    const rateKbps = conditions[direction]?.rateKbps;
    const queue = rateKbps
      ? `tbf rate ${rateKbps}kbit burst ${BURST_BYTES} latency ${QUEUE_LATENCY_MS}ms`
      : 'pfifo limit 10000';
    return `tc qdisc replace dev ${OUTPUT_INTERFACES[direction]} root ${queue}`;
  });
  return `
    echo 'flush ruleset
      table ip link {
        chain forward {
          type filter hook forward priority 0;
          ${[...lossRules, ...portRules].join('\n')}
        }
      }' | nft -f -
    ${queueCommands.join('\n')}`;
}
