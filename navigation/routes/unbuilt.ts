export const unbuilt = async () => () => null;
