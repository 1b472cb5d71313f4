/** Caches `calculate` for as long as its argument is reachable. The argument must be immutable. */
export function memoizeByIdentity<Input extends object, Output>(
  calculate: (input: Input) => Output,
): (input: Input) => Output {
  const cache = new WeakMap<Input, Output>();
  return (input) => {
    const cachedOutput = cache.get(input);
    if (cachedOutput !== undefined) return cachedOutput;

    const output = calculate(input);
    cache.set(input, output);
    return output;
  };
}
