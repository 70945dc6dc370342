import { once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';
import { findFreePort } from '../../dev/ports';

/** A TCP proxy in front of PostgreSQL. Stopping it drops and refuses connections, as a restart does. */
export class DatabaseProxy {
  private readonly sockets = new Set<net.Socket>();
  private readonly server = net.createServer({ noDelay: true }, (socket) => this.forwardSocket(socket));

  private constructor(
    private readonly target: pg.Client,
    private readonly port: number,
  ) {}

  static async launch(databaseUrl) {
    const proxy = new DatabaseProxy(new pg.Client(databaseUrl), await findFreePort());
    await proxy.start();
    return proxy;
  }

  get databaseUrl() {
    const { user, password, database } = this.target;
    const credentials = [user, password ?? ''].map(encodeURIComponent).join(':');
    return `postgresql://${credentials}@127.0.0.1:${this.port}/${database}`;
  }

  async start() {
    await once(this.server.listen(this.port, '127.0.0.1'), 'listening');
  }

  stop() {
    this.server.close();
    this.sockets.forEach((socket) => socket.destroy());
  }

  private forwardSocket(socket: net.Socket) {
    const { host, port } = this.target;
    const upstream = host.startsWith('/') ? net.connect(`${host}/.s.PGSQL.${port}`) : net.connect(port, host);
    this.sockets.add(socket);
    pipeline(socket, upstream, socket, () => this.sockets.delete(socket));
  }
}
