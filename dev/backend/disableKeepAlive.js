// Preloaded into the Firebase CLI, which forwards each call and trigger through Node's global agent.
// The functions process closes an idle connection after 5 s. A request that reuses it just then
// fails with ECONNRESET, and the CLI kills that process.
const http = require('node:http');

http.globalAgent = new http.Agent({ keepAlive: false });
