/** Resolves once a company's first import has been reported. */
export const imported = (db, companyId) =>
  new Promise((resolve, reject) => {
    const stop = db.doc(`imports/${companyId}`).onSnapshot(snapshot => {
      if (snapshot.exists) {
        stop();
        resolve();
      }
    }, reject);
  });
