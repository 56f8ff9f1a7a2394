/** `[displayName, points, bio]` of each sample player. */
export const SAMPLE_PLAYERS = [
  ['Ava', 1840, 'Folk songs in open chords. Capo always in my pocket.'],
  ['Theo', 1615, 'Sunday sessions at the Anchor.'],
  ['Iris', 1390, 'Fingerpicking, mostly in three.'],
  ['Omar', 1205, ''],
  ['June', 1130, 'I teach beginners, so I keep it simple.'],
  ['Felix', 985, ''],
  ['Zara', 940, 'Shanties and spirituals.'],
  ['Mateo', 720, ''],
  ['Hana', 565, ''],
  ['Callum', 430, ''],
  ['Ingrid', 260, ''],
  ['Kofi', 95, ''],
];

/** Public-domain songs, newest first. */
export const SAMPLE_ARRANGEMENTS = [
  {
    ownerName: 'Ava',
    ageHours: 2,
    copies: 48,
    text: `{title: Red River Valley}
{artist: Traditional}
{key: G}
{tempo: 96}
[Verse 1]
From this |[G]valley they |say you are |going |[G]
We will |[G]miss your bright |eyes and sweet |[D7]smile |[D7]
For they |[G]say you are |taking the |[C]sunshine |[C]
That has |[D7]brightened our |pathway a |[G]while |[G]

[Chorus]
Come and |[G]sit by my |side if you |love me |[G]
Do not |[G]hasten to |bid me a|[D7]dieu |[D7]
But re|[G]member the |Red River |[C]Valley |[C]
And the |[D7]one who has |loved you so |[G]true |[G]`,
  },
  {
    ownerName: 'Theo',
    ageHours: 26,
    copies: 31,
    text: `{title: Auld Lang Syne}
{artist: Robert Burns}
{key: D}
{tempo: 80}
[Verse 1]
Should |[D]auld acquaintance |[A]be forgot
And |[D]never brought to |[G]mind
Should |[D]auld acquaintance |[A]be forgot
And |[Bm]days of [G]auld [A]lang |[D]syne

[Chorus]
For |[D]auld lang |[A]syne, my dear
For |[D]auld lang |[G]syne
We’ll |[D]take a cup o’ |[A]kindness yet
For |[Bm]auld [G]lang [A] |[D]syne`,
  },
  {
    ownerName: 'Iris',
    ageHours: 50,
    copies: 22,
    text: `{title: Scarborough Fair}
{artist: Traditional}
{key: Am}
{capo: 5}
{time: 3/4}
{tempo: 108}
[Verse 1]
|[Am]Are you |going to |[G]Scarborough |[Am]Fair?
|[C]Parsley, |[Am]sage, rose|[D]mary and |[Am]thyme
Re|[Am]member |[C]me to |one who lives |[G]there
|[Am]She once |[G]was a |true love of |[Am]mine`,
  },
  {
    ownerName: 'Omar',
    ageHours: 75,
    copies: 17,
    includesLyrics: false,
    text: `{title: Twelve-Bar Blues in E}
{key: E}
{tempo: 104}
[Verse]
| [E7] | [A7] | [E7] | [E7] |
| [A7] | [A7] | [E7] | [E7] |
| [B7] | [A7] | [E7] | [B7] |`,
  },
  {
    ownerName: 'Zara',
    ageHours: 100,
    copies: 12,
    text: `{title: What Shall We Do with the Drunken Sailor}
{artist: Traditional}
{key: Em}
{time: 2/4}
{tempo: 112}
[Verse 1]
|[Em]What shall we do with the |drunken sailor?
|[D]What shall we do with the |drunken sailor?
|[Em]What shall we do with the |drunken sailor?
|[D]Early in the |[Em]morning`,
  },
  {
    ownerName: 'Maya',
    ageHours: 130,
    copies: 9,
    text: `{title: The Water Is Wide}
{artist: Traditional}
{key: G}
{tempo: 68}
[Verse 1]
The water is |[G]wide, I |[C]cannot get |[G]o’er |[G]
And neither |[Em]have I |[Am]wings to |[D]fly |[D]
Give me a |[Bm]boat that |[Em]can carry |[C]two |[C]
And both shall |[D]row, my |[C]love and |[G]I |[G]`,
  },
  {
    ownerName: 'Ava',
    ageHours: 200,
    copies: 64,
    text: `{title: Shenandoah}
{artist: Traditional}
{key: C}
{capo: 2}
{tempo: 60}
[Verse 1]
Oh |[C]Shenandoah, I |long to hear you
A|[F]way, you rolling |[C]river
Oh |[Am]Shenandoah, I |[Em]long to hear you
A|[C]way, I’m bound a|[Em]way
’Cross the |[F]wide Mis[G]sou|[C]ri`,
  },
  {
    ownerName: 'June',
    ageHours: 300,
    copies: 27,
    text: `{title: Frère Jacques}
{artist: Traditional}
{key: C}
{tempo: 100}
[Verse]
|[C]Frère [G7]Jac[C]ques, |[C]frère [G7]Jac[C]ques
|[C]Dormez-[G7]vous? |[C]Dormez-[G7]vous?
|[C]Sonnez les matines, |sonnez les matines
|[C]Ding, [G7]dang, [C]dong, |[C]ding, [G7]dang, [C]dong`,
  },
];
