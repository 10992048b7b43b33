import assert from 'node:assert/strict';
import { setImmediate as settle } from 'node:timers/promises';
import { EVENTS } from './events';
import { judge } from './verdict';
import { World } from './world';

const STEPS = 70;
const MS_A_READING = 5;
const WEIGHTED = Object.entries(EVENTS).flatMap(([name, [weight]]) => Array(weight).fill(name));

async function step(world, count) {
  const { random, network, server } = world;
  server.now += 1000 + random.below(60_000);
  // The event strikes at some point of a phone's work on an answer.
  if (random.chance(0.6) && network.moveAnswer() !== false) {
    for (let ticks = random.below(80); ticks > 0; ticks--) await null;
  }
  for (;;) {
    const [name, phone] = [random.pick(WEIGHTED), random.pick(world.phones)];
    const [, isPossible, happen] = EVENTS[name];
    if (!isPossible(world, phone)) continue;
    count(name);
    await happen(world, phone);
    break;
  }
  await settle();
  for (const phone of world.phones) {
    if (phone.isDead()) await world.restart(phone);
    world.checkScreen(phone);
  }
}

/** Rejects if the seed's story breaks a guarantee. `tally` counts what happened in it. */
export async function simulate(server, seed, tally = {}) {
  const count = (name) => (tally[name] = (tally[name] ?? 0) + 1);
  const world = new World(server, seed, count);
  world.clocksWereRight = world.random.chance(0.5);
  // The server slices its work by this clock, and a seed's story must not depend on the machine.
  let ticks = 0;
  performance.now = () => (ticks += MS_A_READING);
  try {
    await world.begin();
    for (let steps = 0; steps < STEPS; steps++) await step(world, count);
    await judge(world);
    assert.equal(tally['answer 500 server_fault'], undefined, server.logged.at(-1));
  } catch (cause) {
    throw new Error(`Seed ${seed}: ${cause.message}`, { cause });
  } finally {
    delete performance.now;
    server.logged.length = 0;
    for (const phone of world.phones) {
      phone.dieAfter(-1);
      phone.disk.close();
    }
  }
}
