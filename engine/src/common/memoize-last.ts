/** Returns the previous result for as long as `isEqual` holds between successive inputs. */
export function memoizeLast<Input, Output>(
  compute: (input: Input) => Output,
  isEqual: (left: Input, right: Input) => boolean = Object.is,
): (input: Input) => Output {
  let last: { readonly input: Input; readonly output: Output } | undefined;
  return (input) => {
    if (!last || !isEqual(last.input, input)) last = { input, output: compute(input) };
    return last.output;
  };
}
