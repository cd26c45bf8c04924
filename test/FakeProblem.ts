/** Thrown by a fake backend's handler to answer with a problem. */
export class FakeProblem extends Error {
  constructor(status, code, fieldErrors = []) {
    super(`fake backend answered ${status} ${code}`);
    Object.assign(this, { status, code, detail: code, fieldErrors });
  }
}
