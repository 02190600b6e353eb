// SCAFFOLD
export const CallAssistanceButton = () => null;
