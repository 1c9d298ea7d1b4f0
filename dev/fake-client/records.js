let idCount = 0;

export const createId = () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`;

export const formatTime = (time) => new Date(time).toISOString();
