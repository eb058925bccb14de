// The default is 80 concurrent requests per instance. Appending to a 10 MB PDF takes about 125 MiB,
// and reading 20,000 expenses about 75 MiB.
export const HIGH_MEMORY_OPTIONS = { memory: '1GiB', concurrency: 4 };
