"""The seeded accounts to sign in with, and the stage at which each one lands."""

TEST_LOGINS = {
    "new@wellmet.test": "no profile yet",
    "early@wellmet.test": "early access",
    "ticket@wellmet.test": "tickets and a waitlist place",
    "picks@wellmet.test": "picks are open",
    "matched@wellmet.test": "matches and chats",
    "tom@wellmet.test": "the other side of a chat with matched@",
    "staff@wellmet.test": "the Host tab",
}
