// Public-domain songs in ChordPro. Every bar line is written, so no timing is estimated.
// A bar line stands before the syllable on the downbeat; text before the first one is a pickup.
export const SAMPLE_SONGS = [
  `{title: Amazing Grace}
{artist: John Newton}
{key: G}
{tempo: 84}
{time: 3/4}

{start_of_verse: Verse 1}
A|[G]mazing |[G7]grace, how |[C]sweet the |[G]sound
That |[G]saved a |[Em]wretch like |[D]me |[D7]
I |[G]once was |[G7]lost, but |[C]now am |[G]found
Was |[Em]blind, but |[D]now I |[G]see |[G]
{end_of_verse}

{start_of_verse: Verse 2}
’Twas |[G]grace that |[G7]taught my |[C]heart to |[G]fear
And |[G]grace my |[Em]fears re|[D]lieved |[D7]
How |[G]precious |[G7]did that |[C]grace ap|[G]pear
The |[Em]hour I |[D]first be|[G]lieved |[G]
{end_of_verse}

{start_of_verse: Verse 3}
Through |[G]many |[G7]dangers, |[C]toils and |[G]snares
I |[G]have al|[Em]ready |[D]come |[D7]
’Tis |[G]grace hath |[G7]brought me |[C]safe thus |[G]far
And |[Em]grace will |[D]lead me |[G]home |[G]
{end_of_verse}

{start_of_verse: Verse 4}
The |[G]Lord has |[G7]promised |[C]good to |[G]me
His |[G]word my |[Em]hope se|[D]cures |[D7]
He |[G]will my |[G7]shield and |[C]portion |[G]be
As |[Em]long as |[D]life en|[G]dures |[G]
{end_of_verse}`,

  `{title: House of the Rising Sun}
{artist: Traditional}
{key: Am}
{tempo: 76}
{time: 6/8}

{start_of_intro: Intro}
| [Am] | [C] | [D] | [F] |
| [Am] | [E] | [Am] | [E] |
{end_of_intro}

{start_of_verse: Verse 1}
There |[Am]is a |[C]house in |[D]New Orleans |[F]
They |[Am]call the |[C]Rising |[E]Sun |[E]
And it’s |[Am]been the |[C]ruin of |[D]many a poor |[F]boy
And |[Am]God, I |[E]know I’m |[Am]one |[E]
{end_of_verse}

{start_of_verse: Verse 2}
My |[Am]mother |[C]was a |[D]tailor |[F]
She |[Am]sewed my |[C]new blue |[E]jeans |[E]
My |[Am]father |[C]was a |[D]gambling |[F]man
|[Am]Down in |[E]New Or|[Am]leans |[E]
{end_of_verse}

{start_of_verse: Verse 3}
Go |[Am]tell my |[C]baby |[D]sister |[F]
Not to |[Am]do what |[C]I have |[E]done |[E]
But |[Am]shun that |[C]house in |[D]New Orleans |[F]
They |[Am]call the |[E]Rising |[Am]Sun |[Am]
{end_of_verse}`,

  `{title: Scarborough Fair}
{artist: Traditional}
{key: Am}
{capo: 2}
{tempo: 108}
{time: 3/4}

{start_of_verse: Verse 1}
|[Am]Are you |[Am]going to |[G]Scarborough |[Am]Fair?
|[C]Parsley, |[Am]sage, rose|[D]mary and |[Am]thyme
Re|[Am]member |[C]me to |[C]one who lives |[G]there
|[Am]She once |[G]was a |[G]true love of |[Am]mine
{end_of_verse}

{start_of_verse: Verse 2}
|[Am]Tell her to |[Am]make me a |[G]cambric |[Am]shirt
|[C]Parsley, |[Am]sage, rose|[D]mary and |[Am]thyme
With|[Am]out any |[C]seam or |[C]fine needle|[G]work
|[Am]Then she’ll |[G]be a |[G]true love of |[Am]mine
{end_of_verse}

{start_of_verse: Verse 3}
|[Am]Tell her to |[Am]find me an |[G]acre of |[Am]land
|[C]Parsley, |[Am]sage, rose|[D]mary and |[Am]thyme
Be|[Am]tween the salt |[C]water |[C]and the sea |[G]strand
|[Am]Then she’ll |[G]be a |[G]true love of |[Am]mine
{end_of_verse}`,

  `{title: Auld Lang Syne}
{artist: Robert Burns}
{key: D}
{tempo: 92}
{time: 4/4}

{start_of_verse: Verse 1}
Should |[D]auld acquaintance |[A]be forgot
And |[D]never brought to |[G]mind?
Should |[D]auld acquaintance |[A]be forgot
And |[G]days of [A]auld lang |[D]syne?
{end_of_verse}

{start_of_chorus}
For |[D]auld lang |[A]syne, my dear
For |[D]auld lang |[G]syne
We’ll |[D]take a cup of |[A]kindness yet
For |[G]auld [A]lang |[D]syne
{end_of_chorus}

{start_of_verse: Verse 2}
And |[D]there’s a hand, my |[A]trusty friend
And |[D]give a hand of |[G]thine
We’ll |[D]take a right good|[A]will draught
For |[G]auld [A]lang |[D]syne
{end_of_verse}

{chorus}`,
];
