"""The seed's attendees. Each one's address is their name or stage at wellmet.test."""

from dev.factory import Factory
from wellmet.users.models import Gender, Role, User

WOMEN = [
    ("Maya", 29, "Architect, slow runner, fast talker. Will travel for a good flat white."),
    ("Priya", 31, "Junior doctor with a sourdough habit. Looking for a pub quiz partner."),
    ("Chloe", 27, "Primary teacher. I know every word of every ABBA song and I'm not sorry."),
    ("Amara", 30, "Wild swimmer, even in January. Ask me about my allotment."),
    ("Hannah", 33, "I host Wellmet nights in Leeds."),
    ("Sofia", 28, "From Lisbon, still adjusting to the weather. I make a serious custard tart."),
    ("Niamh", 32, "Gig photographer. Happiest at the front, or on a hill with my dog."),
    ("Zara", 26, "Data analyst by day, boulderer by night."),
    ("Imogen", 34, "Bookseller. I will judge your shelves, kindly."),
]
MEN = [
    ("Tom", 31, "Parkrun regular and keen cook. I'll bring the coffee if you pick the walk."),
    ("Dev", 30, "Board game collector, reformed sore loser. Makes a very good dal."),
    ("Sam", 28, "Sound engineer. Weekends are for record shops and five-a-side."),
    ("Leo", 32, "Landscape gardener with a camper van and no fixed plans for August."),
    ("Callum", 29, "Paramedic. Calm in a crisis, hopeless at choosing from a menu."),
    ("Idris", 33, "History teacher, amateur potter, proud uncle."),
    ("Marcus", 34, "I cycle everywhere and talk about it less than you'd fear."),
    ("Owen", 27, "Welsh, tall, learning the piano. The neighbours are being patient."),
]
NON_BINARY_PEOPLE = [
    ("Robin", 29, "Illustrator and tea snob. Always up for a gallery and a wander."),
    ("Ash", 31, "Theatre technician. I can fix your lamp and recommend a play."),
]
LOGIN_NAMES = {
    "Priya": "early",
    "Chloe": "ticket",
    "Amara": "picks",
    "Maya": "matched",
    "Hannah": "staff",
}


async def create_people(factory: Factory) -> dict[str, User]:
    """Create the accounts and return them by first name."""
    groups = [
        (WOMEN, Gender.WOMAN, [Gender.MAN]),
        (MEN, Gender.MAN, [Gender.WOMAN, Gender.NON_BINARY]),
        (NON_BINARY_PEOPLE, Gender.NON_BINARY, list(Gender)),
    ]
    return {
        first_name: await factory.create_attendee(
            email=f"{LOGIN_NAMES.get(first_name, first_name.lower())}@wellmet.test",
            role=Role.STAFF if first_name == "Hannah" else Role.ATTENDEE,
            early_access=first_name in ("Priya", "Maya", "Leo", "Zara"),
            first_name=first_name,
            age=age,
            gender=gender,
            interested_in=interested_in,
            bio=bio,
        )
        for people, gender, interested_in in groups
        for first_name, age, bio in people
    }
