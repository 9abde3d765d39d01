const keyOf = name => `phone.${name}`;

/** The pretend phone's switches, shared by the panel and the app's page, and kept across reloads. */
export const phone = {
  get: name => JSON.parse(localStorage.getItem(keyOf(name))),

  set(name, value) {
    localStorage.setItem(keyOf(name), JSON.stringify(value));
    new BroadcastChannel(keyOf(name)).postMessage(value);
  },

  watch(name, handler) {
    const channel = new BroadcastChannel(keyOf(name));
    channel.onmessage = ({ data }) => handler(data);
    return () => channel.close();
  },
};
