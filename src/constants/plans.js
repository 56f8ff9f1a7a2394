/** In ascending order. A cap of Infinity is unlimited. */
export const PLANS = {
  free: {
    name: 'Free',
    summary: '5 songs and 2 setlists',
    songCap: 5,
    setlistCap: 2,
    features: [],
  },
  pro: {
    name: 'Pro',
    summary: '250 songs, unlimited setlists, Dropbox or Google Drive sync',
    songCap: 250,
    setlistCap: Infinity,
    features: ['sync'],
  },
  premium: {
    name: 'Premium',
    summary: 'All of Pro, unlimited songs, teaching and community',
    songCap: Infinity,
    setlistCap: Infinity,
    features: ['sync', 'teach', 'community'],
  },
  lifetime: {
    name: 'Lifetime',
    summary: 'Premium with one payment',
    songCap: Infinity,
    setlistCap: Infinity,
    features: ['sync', 'teach', 'community'],
  },
};

export const TIERS = Object.keys(PLANS);
