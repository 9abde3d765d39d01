/** A rejection handler that lets errors with these codes pass. */
export const ignoring =
  (...codes) =>
  error => {
    if (!codes.includes(error.code)) {
      throw error;
    }
  };
