const DEVELOPMENT_PATH_PATTERN = /^\/?(dev|test|node_modules\/leiebok-dev)\//;

/** `sourcePaths` are relative to the repository root, with or without a leading slash. */
export const filterDevelopmentSources = (sourcePaths) =>
  sourcePaths.filter((sourcePath) => DEVELOPMENT_PATH_PATTERN.test(sourcePath));
