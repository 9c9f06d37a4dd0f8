/** What lies under a node. Each figure is a sum, so a change of any size touches only the ancestors. */
export interface Contents {
  items: number;
  photos: number;
  photoBytes: number;
  /** How many groups stand at each level, the nearest first. Its length is the depth of the subtree. */
  levels: number[];
}

export const NO_CONTENTS: Contents = { items: 0, photos: 0, photoBytes: 0, levels: [] };

/** Adds `part` to `whole`, or takes it away. `depth` is how many groups lie between the two. */
export function addContents(whole: Contents, part: Contents, sign: 1 | -1 = 1, depth = 0): Contents {
  const levels = [...whole.levels];
  part.levels.forEach((count, level) => {
    while (levels.length <= depth + level) levels.push(0);
    levels[depth + level] += sign * count;
  });
  while (levels.at(-1) === 0) levels.pop();
  return {
    items: whole.items + sign * part.items,
    photos: whole.photos + sign * part.photos,
    photoBytes: whole.photoBytes + sign * part.photoBytes,
    levels,
  };
}

export function groupsIn(contents: Contents): number {
  return contents.levels.reduce((sum, count) => sum + count, 0);
}
