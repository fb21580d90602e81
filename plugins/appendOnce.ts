/** Prebuild without `--clean` applies a plugin to its own earlier output. */
export function appendOnce(contents: string, addition: string): string {
  return contents.includes(addition) ? contents : `${contents}\n${addition}\n`;
}
