// A phone uses the system's navigation bar.
export const renderStackHeader = undefined;
