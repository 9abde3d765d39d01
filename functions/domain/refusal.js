/** The one error shape: `code` names the cause, and the app has a sentence for each. */
export class Refusal extends Error {
  constructor(code, values = {}) {
    super(code);
    this.name = 'Refusal';
    this.code = code;
    this.values = values;
  }
}

export function refuseIf(code) {
  if (code) {
    throw new Refusal(code);
  }
}
