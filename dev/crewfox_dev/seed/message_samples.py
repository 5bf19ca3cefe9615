"""The sample messages that everyone has read, oldest first.

Each age falls within office hours when the current time is about 11:00.
"""

# A sender, named as in `SeedContext`, and a text.
SampleMessage = tuple[str, str]

# A channel's name, and its first message.
PINNED_MESSAGES = [
    ("general", "Welcome to Acme Design 👋 Stand-up is at **9:30** every weekday."),
    ("leads", "Budgets are due on the last Friday of each month."),
]

# A conversation's name, an age in hours, and consecutive messages.
CONVERSATION_MESSAGES: list[tuple[str, int, list[SampleMessage]]] = [
    ("Studio move", 120, [("jonas", "The movers come on the 22nd. Label your boxes, please 📦")]),
    ("Hiring", 98, [("priya", "Forty applications so far, and six are really good.")]),
    (
        "inspiration",
        96,
        [
            ("tomas", "The new tram signs use one typeface in two weights, and nothing else."),
            ("priya", "Going to steal that for the café menu."),
        ],
    ),
    ("tomas", 74, [("tomas", "Can I borrow the good camera?"), ("maya", "It's on my desk 📷")]),
    (
        "leads",
        50,
        [
            ("maya", "We have room for one more client this spring."),
            ("jonas", "Let's decide after the launch."),
        ],
    ),
    ("jonas", 44, [("jonas", "Moving our one-to-one to Thursday."), ("maya", "Works for me.")]),
    (
        "Harbour Café",
        43,
        [
            ("priya", "Welcome, Elena! The menu proofs will be here for you this week."),
            ("elena", "Lovely. The regulars keep asking about the new sign ☕"),
        ],
    ),
    (
        "general",
        26,
        [
            ("jonas", "The printer is fixed. It only needed paper."),
            ("priya", "A true hero 😄"),
        ],
    ),
    (
        "Website refresh",
        24,
        [
            ("tomas", "The home page now loads in **under a second**."),
            ("maya", "Huge. Case studies are next."),
        ],
    ),
    ("priya", 2, [("maya", "Has the print shop billed us yet?")]),
]

# The title of a task in the project Launch, an age in hours, and consecutive messages.
DISCUSSION_MESSAGES: list[tuple[str, int, list[SampleMessage]]] = [
    (
        "Pick the launch date",
        70,
        [
            ("maya", "The 2nd or the 9th?"),
            ("priya", "The 9th clashes with the design fair."),
            ("jonas", "The 2nd works for support."),
            ("maya", "The 2nd it is."),
        ],
    ),
    (
        "New logo and colours",
        67,
        [
            ("tomas", "Warmer orange, rounder letters. Thoughts?"),
            ("jonas", "Does it hold up at icon size?"),
            ("tomas", "Down to 16 pixels."),
            ("priya", "It looks great in print too."),
            ("maya", "Ship it 🧡"),
        ],
    ),
    ("Brief the support team", 50, [("jonas", "They would like a one-page summary first.")]),
    (
        "Welcome e-mail series",
        48,
        [("priya", "Three e-mails or four?"), ("maya", "Three. Nobody reads the fourth.")],
    ),
    (
        "Write the press release",
        25,
        [
            ("priya", "I need one customer quote."),
            ("maya", "Ask Elena at the café, she offered."),
            ("priya", "Perfect, writing to her now."),
        ],
    ),
    (
        "Pricing page, final layout",
        22,
        [
            ("jonas", "Three plans fit side by side on a tablet now."),
            ("maya", "Can the yearly price come first?"),
            ("jonas", "Done, with the saving next to it."),
            ("priya", "The middle plan needs a *Most popular* tag."),
            ("tomas", "I'll draw one in the new orange."),
            ("maya", "And on a phone?"),
            ("jonas", "They stack, with the middle one on top."),
            ("maya", "Good. One last read tomorrow."),
        ],
    ),
]
