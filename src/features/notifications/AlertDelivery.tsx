// SCAFFOLD
export const AlertDelivery = () => null;
