export const audiencesOf = role => [role, 'all'];
