import type {Rolldown} from 'vite';

type Graph = Parameters<Rolldown.CodeSplittingNameFunction>[1];

/** What fewer screens share stays apart, such as the large libraries for dragging. */
const SHARED_FROM = 3;

const isStaff = (id: string): boolean => id.includes('/src/screens/staff/');

/** The late screens and parts that cannot run without this module. */
function usersOf(id: string, graph: Graph): string[] {
  const above = new Set([id]);
  for (const each of above) graph.getModuleInfo(each)?.importers.forEach(importer => above.add(importer));
  return [...above].filter(each => graph.getModuleInfo(each)?.dynamicImporters.length);
}

function isStaffPart(id: string, graph: Graph): boolean {
  const users = usersOf(id, graph);
  const isCommon = users.length >= SHARED_FROM || users.some(user => user.endsWith('/StaffNavigator.tsx'));
  return isCommon && users.every(isStaff);
}

/** Left alone, the bundler makes a file for each set of staff screens that share something. Each file costs time. */
export const staffParts: Rolldown.CodeSplittingGroup = {
  debugName: 'staffParts',
  name: (id, graph) => (isStaffPart(id, graph) ? 'staffParts' : null),
  // What patients need too stays outside, and imports nothing from here.
  includeDependenciesRecursively: false,
};
