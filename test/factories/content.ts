export function buildTip(fields = {}) {
  return {
    id: 'tip-1',
    type: 'tip',
    title: 'Use soft water',
    body: '# Safe water\n- Rainwater',
    mediaUrl: null,
    thumbUrl: null,
    publishedAt: '2027-01-08T04:30:00Z',
    ...fields,
  };
}

export function buildReel(fields = {}) {
  return buildTip({
    id: 'reel-1',
    type: 'reel',
    title: 'Dust',
    body: null,
    mediaUrl: '/content-media/video-1',
    ...fields,
  });
}
