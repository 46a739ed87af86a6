export const getLegalLinks = async ({ server }) => server.legalLinks;
