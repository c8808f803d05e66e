import { newId } from '@/device/ids';
import { createQueue } from '@/lib/async';
import type { Data, Rule } from '@/lib/records';
import { explain } from '@/lib/refusal';
import { repair, settleTimers } from '@/lib/settle';

import { readCollections, writeCollections, type Collections } from './collections';
import { currentData, useStore } from './state';

export interface Change {
  before: Data;
  after: Data;
}

export type Commit = (rule: Rule) => Promise<Change>;

const enqueue = createQueue();
let stored: Collections | null = null;

async function load(): Promise<Collections> {
  try {
    const collections = await readCollections();
    useStore.setState({
      data: repair(collections.data, Date.now()),
      loaded: true,
      loadProblem: null,
      archived: null,
    });
    return collections;
  } catch (error) {
    useStore.setState({ loadProblem: explain(error) });
    throw error;
  }
}

async function commit(collections: Collections, rule: Rule): Promise<Change> {
  const now = Date.now();
  const before = currentData();
  const after = settleTimers(rule(before, { now, newId }), now);
  const earlier = collections.data;
  try {
    await writeCollections(collections, after);
  } catch (error) {
    // Show what a restart would show, in case some of the writes landed.
    if (collections.data !== earlier) useStore.setState({ data: repair(collections.data, now) });
    throw error;
  }
  if (after !== before) useStore.setState({ data: after });
  return { before, after };
}

/** Runs a job with storage to itself, loading the store first if nothing has yet. */
export function transact<T>(job: (commit: Commit) => Promise<T>): Promise<T> {
  return enqueue(async () => {
    const collections = (stored ??= await load());
    return job((rule) => commit(collections, rule));
  });
}

/** Applies a pure rule. It resolves once the result is stored, and only then does the app show it. */
export const change = (rule: Rule): Promise<Change> => transact((apply) => apply(rule));

export const loadData = (): Promise<Data> => transact(async () => currentData());

export async function reloadData(): Promise<Data> {
  await enqueue(async () => {
    stored = null;
  });
  return loadData();
}
