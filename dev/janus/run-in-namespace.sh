#!/bin/sh
# Runs a command in a new network namespace that has no route to the outside. Janus cannot use the
# loopback interface, so the namespace gets a bridge, with a veth pair to give it a carrier. PostgreSQL
# stays reachable by its Unix socket.
set -eu

export PGUSER="${PGUSER:-$(id -un)}" XINGLIN_MEDIA_INTERFACE=media0 PATH="$PATH:/usr/sbin:/sbin"
if [ "$(id -u)" -eq 0 ]; then user_mapping=''; else user_mapping='--map-root-user'; fi

exec unshare --net $user_mapping sh -ec '
  ip link set lo up
  ip link add media0 address 02:00:00:00:00:01 type bridge
  ip link add carrier0 master media0 type veth peer name carrier1
  ip address add 10.200.0.1/24 dev media0
  for name in carrier0 carrier1 media0; do
    ip link set $name addrgenmode none gso_max_segs 1
    ip link set $name up
  done
  ip route add default dev media0
  exec "$@"' sh "$@"
