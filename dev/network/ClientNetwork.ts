import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { chromium, type Browser, type LaunchOptions } from '@playwright/test';
import { buildConditionsScript, type LinkConditions } from './linkConditions';
import { Namespace, SERVER_ADDRESS } from './Namespace';

// Stands for the server's loopback address on the link.
const LOOPBACK_ALIAS = '10.200.0.2';
const MAX_NETWORK_COUNT = 250;
// An IPv6 address that appears late is a network change to Chromium. An offloaded TCP segment is dropped whole.
const LINK_OPTIONS = 'addrgenmode none gso_max_segs 1';

let networkCount = 0;

/**
 * A client's network namespace, joined to the server's through a router that applies `LinkConditions`.
 * TCP to 127.0.0.1 crosses the link to the server's loopback, so pages keep their URLs and their secure context.
 */
export class ClientNetwork {
  private readonly server = Namespace.getCurrent();
  private readonly index = networkCount++ % MAX_NETWORK_COUNT;
  private readonly subnet = `10.201.${this.index}`;
  private readonly serverInterface = `client${this.index}`;
  private readonly browsers: Browser[] = [];
  private hostNumber = 2;

  private constructor(
    private readonly router: Namespace,
    private readonly client: Namespace,
    private readonly directory: string,
  ) {}

  /** A round-trip time needs root, vde-switch and vde-wirefilter. */
  static async create({ roundTripMs = 0 }: { roundTripMs?: number } = {}): Promise<ClientNetwork> {
    const network = new ClientNetwork(
      await Namespace.create(),
      await Namespace.create(),
      await mkdtemp(path.join(tmpdir(), 'xinglin-network-')),
    );
    await (roundTripMs > 0 ? network.createDelayedLink(roundTripMs) : network.createDirectLink());
    await network.configureRouting();
    return network;
  }

  async launchBrowser(options: LaunchOptions): Promise<Browser> {
    const executablePath = path.join(this.directory, `chromium-${this.browsers.length}`);
    const script = `#!/bin/sh\nexec nsenter --net=${this.client.path} '${options.executablePath}' "$@"\n`;
    await writeFile(executablePath, script, { mode: 0o755 });
    const browser = await chromium.launch({ ...options, executablePath });
    this.browsers.push(browser);
    return browser;
  }

  /** Replaces the previous conditions; `{}` restores a perfect link. */
  setConditions(conditions: LinkConditions): Promise<void> {
    return this.router.runScript(buildConditionsScript(conditions));
  }

  /** Moves the client to another address, as a change from Wi-Fi to mobile data does. */
  changeAddress(): Promise<void> {
    this.hostNumber += 1;
    return this.assignAddress();
  }

  async destroy(): Promise<void> {
    await Promise.all(this.browsers.map((browser) => browser.close()));
    // Playwright starts a new worker after a failure, and that worker uses the same subnets again.
    await this.server.runScript(`
      ip route delete ${this.subnet}.0/24
      ip neighbour flush to ${this.subnet}.0/24
      ip link delete ${this.serverInterface}
      nft delete table ip ${this.serverInterface}`);
    [this.client, this.router, this.server].forEach((namespace) => namespace.stopProcesses());
    await rm(this.directory, { recursive: true, force: true });
  }

  private createDirectLink(): Promise<void> {
    return this.server.runScript(
      `ip link add ${this.serverInterface} type veth peer name wan netns ${this.router.path}`,
    );
  }

  /** Uses vde because not every kernel has netem. */
  private async createDelayedLink(roundTripMs: number): Promise<void> {
    const sockets: string[] = [];
    for (const [namespace, tap] of [
      [this.server, this.serverInterface],
      [this.router, 'wan'],
    ] as const) {
      const socket = path.join(this.directory, tap);
      await namespace.runScript(`ip tuntap add ${tap} mode tap`);
      namespace.startProcess('nice', ['-n', '-10', 'vde_switch', '--hub', '--sock', socket, '--tap', tap]);
      await namespace.runScript(`timeout 20 sh -c 'until [ -S ${socket}/ctl ]; do sleep 0.02; done'`);
      sockets.push(socket);
    }
    const filterOptions = ['--vde-plug', sockets.join(':'), '--delay', String(roundTripMs / 2)];
    this.router.startProcess('nice', ['-n', '-10', 'wirefilter', ...filterOptions]);
  }

  private async configureRouting(): Promise<void> {
    const { subnet, serverInterface } = this;
    await this.router.runScript(`
      echo 1 > /proc/sys/net/ipv4/ip_forward
      ip link add lan type veth peer name eth0 netns ${this.client.path}
      ip address add ${subnet}.1/24 dev lan
      ip link set lan up
      ip link set wan up
      ip route add default dev wan via ${SERVER_ADDRESS} onlink`);
    // Janus sends UDP only through the interface that it is bound to, so the link joins that bridge.
    await this.server.runScript(`
      echo 1 > /proc/sys/net/ipv4/conf/$XINGLIN_MEDIA_INTERFACE/route_localnet
      ip link set ${serverInterface} ${LINK_OPTIONS}
      ip link set ${serverInterface} master $XINGLIN_MEDIA_INTERFACE up
      ip route add ${subnet}.0/24 dev $XINGLIN_MEDIA_INTERFACE via ${subnet}.1 onlink
      nft 'table ip ${serverInterface} {
        chain prerouting { type nat hook prerouting priority 0; ip daddr ${LOOPBACK_ALIAS} dnat to 127.0.0.1; }
      }'`);
    await this.client.runScript(`
      echo 1 > /proc/sys/net/ipv4/conf/eth0/route_localnet
      ip link set eth0 ${LINK_OPTIONS}
      ip link set eth0 up
      nft 'table ip loopback {
        chain output { type nat hook output priority 0; ip daddr 127.0.0.1 meta l4proto tcp dnat to ${LOOPBACK_ALIAS}; }
        chain postrouting { type nat hook postrouting priority 0; ip daddr ${LOOPBACK_ALIAS} masquerade; }
      }'`);
    await this.assignAddress();
  }

  private assignAddress(): Promise<void> {
    return this.client.runScript(`
      ip address flush dev eth0
      ip address add ${this.subnet}.${this.hostNumber}/24 dev eth0
      ip route add default via ${this.subnet}.1`);
  }
}
