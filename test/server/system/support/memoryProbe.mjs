/* Preloaded into a server process. Answers each IPC message with the memory that it retains. */

process.on('message', () => {
  // Buffers are freed one collection after the objects that own them.
  globalThis.gc();
  globalThis.gc();
  const { heapUsed, external } = process.memoryUsage();
  process.send({
    retainedBytes: heapUsed + external,
    peakResidentBytes: process.resourceUsage().maxRSS * 1024,
  });
});
