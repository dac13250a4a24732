import type { SlicedTask } from '../sliced-task';

/**
 * Arc `node * ARCS_PER_NODE + direction` leaves `node`. Directions come in opposite pairs, so
 * `direction ^ 1` is the way back.
 */
export const ARCS_PER_NODE = 8;
export const NO_NODE = -1;

export interface FlowGraph {
  /** The node that each arc enters, or `NO_NODE`. */
  arcHeads: Int32Array;
  /** The residual capacity of each arc. */
  arcCapacities: Int32Array;
  /** The residual capacity of each node from the source (positive) or to the sink (negative). */
  terminalCapacities: Int32Array;
}

const FREE = 0;
const SOURCE_TREE = 1;
const SINK_TREE = 2;
const NO_ARC = -1;
const TERMINAL_ARC = -2;
const NODES_PER_SLICE = 300;

/**
 * Finds a minimum cut with the Boykov–Kolmogorov algorithm, and returns 1 for each node on the
 * source's side. `graph` keeps its residual capacities, so solving it again after a change is quick.
 */
export function* findMinimumCut(graph: FlowGraph): SlicedTask<Uint8Array> {
  const search = createSearch(graph);
  while (search.queueStart < search.activeQueue.length) {
    processActiveNodes(search);
    yield;
  }
  return search.trees.map((tree) => (tree === SOURCE_TREE ? 1 : 0));
}

/** Two trees of unsaturated arcs, one rooted at each terminal. */
interface Search extends FlowGraph {
  trees: Uint8Array;
  /** The arc from each node to its parent: `TERMINAL_ARC` for a root, `NO_ARC` for an orphan. */
  parentArcs: Int32Array;
  /** Each node's distance to its terminal, as of the augmentation in `depthTimes`. */
  depths: Int32Array;
  depthTimes: Int32Array;
  time: number;
  isActive: Uint8Array;
  activeQueue: number[];
  queueStart: number;
  orphans: number[];
}

function createSearch({ arcHeads, arcCapacities, terminalCapacities }: FlowGraph): Search {
  const nodeCount = terminalCapacities.length;
  const search: Search = {
    arcHeads,
    arcCapacities,
    terminalCapacities,
    trees: new Uint8Array(nodeCount),
    parentArcs: new Int32Array(nodeCount).fill(NO_ARC),
    depths: new Int32Array(nodeCount),
    depthTimes: new Int32Array(nodeCount),
    time: 0,
    isActive: new Uint8Array(nodeCount),
    activeQueue: [],
    queueStart: 0,
    orphans: [],
  };
  for (let node = 0; node < nodeCount; node++) {
    if (terminalCapacities[node] === 0) continue;
    search.trees[node] = terminalCapacities[node]! > 0 ? SOURCE_TREE : SINK_TREE;
    search.parentArcs[node] = TERMINAL_ARC;
    activateNode(search, node);
  }
  return search;
}

export function getReverseArc(arc: number, head: number): number {
  return head * ARCS_PER_NODE + ((arc % ARCS_PER_NODE) ^ 1);
}

function activateNode(search: Search, node: number): void {
  if (search.isActive[node]) return;
  search.isActive[node] = 1;
  search.activeQueue.push(node);
}

function processActiveNodes(search: Search): void {
  const { activeQueue, orphans, trees, isActive } = search;
  for (let count = 0; count < NODES_PER_SLICE && search.queueStart < activeQueue.length; count++) {
    const node = activeQueue[search.queueStart]!;
    const connectingArc = trees[node] === FREE ? NO_ARC : growTree(search, node);
    if (connectingArc === NO_ARC) {
      isActive[node] = 0;
      search.queueStart++;
      continue;
    }
    search.time++;
    augmentPath(search, connectingArc);
    for (let index = 0; index < orphans.length; index++) adoptOrphan(search, orphans[index]!);
    orphans.length = 0;
  }
}

/** Adds the free neighbours of `node` to its tree. Returns an arc from the source tree to the sink tree. */
function growTree(search: Search, node: number): number {
  const { arcHeads, arcCapacities, trees } = search;
  const tree = trees[node]!;
  const endArc = (node + 1) * ARCS_PER_NODE;
  for (let arc = node * ARCS_PER_NODE; arc < endArc; arc++) {
    const neighbor = arcHeads[arc]!;
    if (neighbor === NO_NODE || trees[neighbor] === tree) continue;
    const reverseArc = getReverseArc(arc, neighbor);
    const flowArc = tree === SOURCE_TREE ? arc : reverseArc;
    if (arcCapacities[flowArc] === 0) continue;
    if (trees[neighbor] !== FREE) return flowArc;
    trees[neighbor] = tree;
    search.parentArcs[neighbor] = reverseArc;
    activateNode(search, neighbor);
  }
  return NO_ARC;
}

function augmentPath(search: Search, connectingArc: number): void {
  const { arcHeads, arcCapacities } = search;
  const sinkNode = arcHeads[connectingArc]!;
  const reverseArc = getReverseArc(connectingArc, sinkNode);
  const sourceNode = arcHeads[reverseArc]!;
  const flow = Math.min(
    arcCapacities[connectingArc]!,
    findBottleneck(search, sourceNode),
    findBottleneck(search, sinkNode),
  );
  arcCapacities[connectingArc]! -= flow;
  arcCapacities[reverseArc]! += flow;
  pushFlow(search, sourceNode, flow);
  pushFlow(search, sinkNode, flow);
}

/** Returns the smallest capacity between `start` and its terminal. */
function findBottleneck(search: Search, start: number): number {
  const { arcHeads, arcCapacities, parentArcs } = search;
  const isSourceTree = search.trees[start] === SOURCE_TREE;
  let bottleneck = Infinity;
  let node = start;
  for (let arc = parentArcs[node]!; arc !== TERMINAL_ARC; arc = parentArcs[node]!) {
    node = arcHeads[arc]!;
    const capacity = arcCapacities[isSourceTree ? getReverseArc(arc, node) : arc]!;
    if (capacity < bottleneck) bottleneck = capacity;
  }
  return Math.min(bottleneck, Math.abs(search.terminalCapacities[node]!));
}

/** Sends `flow` between `start` and its terminal. Each saturated arc leaves an orphan. */
function pushFlow(search: Search, start: number, flow: number): void {
  const { arcHeads, arcCapacities, terminalCapacities, parentArcs } = search;
  const isSourceTree = search.trees[start] === SOURCE_TREE;
  let node = start;
  for (let arc = parentArcs[node]!; arc !== TERMINAL_ARC; arc = parentArcs[node]!) {
    const parent = arcHeads[arc]!;
    const reverseArc = getReverseArc(arc, parent);
    const flowArc = isSourceTree ? reverseArc : arc;
    arcCapacities[flowArc]! -= flow;
    arcCapacities[isSourceTree ? arc : reverseArc]! += flow;
    if (arcCapacities[flowArc] === 0) markOrphan(search, node);
    node = parent;
  }
  terminalCapacities[node]! += isSourceTree ? -flow : flow;
  if (terminalCapacities[node] === 0) markOrphan(search, node);
}

function markOrphan(search: Search, node: number): void {
  search.parentArcs[node] = NO_ARC;
  search.orphans.push(node);
}

/** Returns the distance from `start` to its terminal, or Infinity when an orphan breaks the path. */
function measureDepth(search: Search, start: number): number {
  const { arcHeads, parentArcs, depths, depthTimes, time } = search;
  let stepCount = 0;
  let end = start;
  while (depthTimes[end] !== time && parentArcs[end] !== TERMINAL_ARC) {
    if (parentArcs[end] === NO_ARC) return Infinity;
    end = arcHeads[parentArcs[end]!]!;
    stepCount++;
  }
  const startDepth = stepCount + (depthTimes[end] === time ? depths[end]! : 0);
  let depth = startDepth;
  for (let node = start; node !== end; node = arcHeads[parentArcs[node]!]!) {
    depthTimes[node] = time;
    depths[node] = depth--;
  }
  return startDepth;
}

/** Attaches `orphan` to the neighbour nearest to the terminal, or else frees it. */
function adoptOrphan(search: Search, orphan: number): void {
  const { arcHeads, arcCapacities, trees, parentArcs } = search;
  const tree = trees[orphan]!;
  const endArc = (orphan + 1) * ARCS_PER_NODE;
  let bestDepth = Infinity;
  let bestArc = NO_ARC;
  for (let arc = orphan * ARCS_PER_NODE; arc < endArc; arc++) {
    const neighbor = arcHeads[arc]!;
    if (neighbor === NO_NODE || trees[neighbor] !== tree) continue;
    if (arcCapacities[tree === SOURCE_TREE ? getReverseArc(arc, neighbor) : arc] === 0) continue;
    const depth = measureDepth(search, neighbor);
    if (depth >= bestDepth) continue;
    bestDepth = depth;
    bestArc = arc;
  }
  parentArcs[orphan] = bestArc;
  if (bestArc === NO_ARC) freeOrphan(search, orphan);
}

function freeOrphan(search: Search, orphan: number): void {
  const { arcHeads, arcCapacities, trees, parentArcs } = search;
  const tree = trees[orphan]!;
  const endArc = (orphan + 1) * ARCS_PER_NODE;
  trees[orphan] = FREE;
  for (let arc = orphan * ARCS_PER_NODE; arc < endArc; arc++) {
    const neighbor = arcHeads[arc]!;
    if (neighbor === NO_NODE || trees[neighbor] !== tree) continue;
    const reverseArc = getReverseArc(arc, neighbor);
    if (arcCapacities[tree === SOURCE_TREE ? reverseArc : arc]! > 0) activateNode(search, neighbor);
    if (parentArcs[neighbor] === reverseArc) markOrphan(search, neighbor);
  }
}
