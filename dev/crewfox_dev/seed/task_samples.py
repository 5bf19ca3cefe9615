from dataclasses import dataclass, field


@dataclass(frozen=True)
class SampleTask:
    title: str
    status_name: str
    # Attribute names of `SeedContext`, separated by spaces.
    assignee_names: str = ""
    due_day_offset: int | None = None
    priority: str = "none"
    # By field name. A person is an attribute name of `SeedContext`, and a date is a day offset.
    custom_values: dict[str, str | int] = field(default_factory=dict)
    description: str = ""


def build_completed_tasks(assignee_name: str, titles: str) -> list[SampleTask]:
    return [SampleTask(title, "Done", assignee_name) for title in titles.split("; ")]


STUDIO_MOVE_TASKS = [
    SampleTask("Return the old keys", "To do", "jonas", 12),
    SampleTask("Hang the whiteboards", "Doing", "tomas", 5, "low"),
    *build_completed_tasks(
        "jonas",
        "Sign the lease; Book the movers; Transfer the insurance; Order the fibre line; "
        "Forward the post; Tell our clients; Collect the door badges",
    ),
    *build_completed_tasks(
        "tomas",
        "Measure the rooms; Draw the floor plan; Order standing desks; Pack the print archive; "
        "Paint the meeting room; Move the plants; Plumb in the coffee machine",
    ),
]

HIRING_TASKS = [
    SampleTask("Prepare the design exercise", "To do", "priya", 9, "medium"),
    SampleTask("Book second interviews", "To do", "priya", 16),
    SampleTask("Check references", "To do"),
    SampleTask("Draft the offer letter", "To do", "maya", 40),
    SampleTask("Review portfolios", "Doing", "priya", 4, "high"),
    SampleTask("Reply to every applicant", "Doing", "priya", 8),
    *build_completed_tasks("maya", "Agree on the salary range; Write the job ad; Post the job ad"),
]

HARBOUR_CAFE_TASKS = [
    SampleTask(
        "Choose paper stock",
        "To do",
        "maya",
        4,
        "low",
        {"Format": "Print", "Budget": 320, "Supplier": "Northside Paper"},
    ),
    SampleTask("Design the loyalty card", "To do", "priya", 11, "none", {"Format": "Print"}),
    SampleTask("Sketch takeaway cups", "To do", "tomas", 15, "none", {"Format": "Packaging"}),
    SampleTask("Put the menu online", "To do", "", 20, "none", {"Format": "Web", "Budget": 600}),
    SampleTask(
        "Send menu proofs",
        "Doing",
        "maya",
        0,
        "medium",
        {"Format": "Print", "Budget": 850, "Reviewer": "elena", "Print date": 8},
        "Breakfast, lunch and drinks. Elena signs off before we go to print.",
    ),
    SampleTask("Letter the window sign", "Doing", "jonas", 6, "high", {"Format": "Signage"}),
    SampleTask("Confirm spring prices", "Doing", "elena", 2),
    SampleTask("Draw the café logo", "Done", "tomas", -9, "none", {"Approved": True}),
    *build_completed_tasks(
        "priya", "Visit the café; Agree on the brief; Build a mood board; Pick the typefaces"
    ),
]

WEBSITE_REFRESH_TASKS = [
    SampleTask("Review the careers page", "To do", "maya", 3),
    SampleTask("Write three case studies", "To do", "maya", 18, "medium"),
    SampleTask("Redirect the old addresses", "To do", "tomas", 21),
    SampleTask("Test with a screen reader", "To do", "tomas", 14, "high"),
    SampleTask("Draw the 404 page", "To do"),
    SampleTask("Update the privacy notice", "To do"),
    SampleTask("Compress the hero images", "Doing", "tomas", 2, "medium"),
    SampleTask("Build the contact form", "Doing", "tomas", 9),
    SampleTask("Photograph the team", "Doing", "maya"),
    *build_completed_tasks(
        "tomas",
        "Audit the old site; Measure loading times; Draw the site map; Sketch the home page; "
        "Choose a host; Set up staging; Build the header; Build the footer; Build the work page; "
        "Subset the fonts; Add dark mode; Make the favicon",
    ),
    *build_completed_tasks(
        "maya",
        "Interview five clients; Set the budget; Agree on a tone of voice; Write the home page; "
        "Write the about page; List our services; Collect testimonials; Pick the featured work; "
        "Renew the domain",
    ),
]

LAUNCH_TASKS = [
    SampleTask("Write the press release", "To do", "priya", 1, "high", {"Estimate": 5}),
    SampleTask(
        "Record the 60-second product tour", "To do", "tomas jonas", 10, "medium", {"Estimate": 8}
    ),
    SampleTask("Translate the store listing", "To do", "", 14, "none", {"Estimate": 2}),
    SampleTask("Brief the support team", "To do", "maya", 17, "low", {"Estimate": 1}),
    SampleTask(
        "Pricing page, final layout",
        "Doing",
        "maya jonas",
        -1,
        "high",
        {"Estimate": 13},
        "Three plans side by side, with the yearly discount shown first.",
    ),
    SampleTask("Welcome e-mail series", "Doing", "priya", 7, "medium", {"Estimate": 5}),
    SampleTask("Pick the launch date", "Done", "maya", -4, "none", {"Estimate": 1}),
    SampleTask("New logo and colours", "Done", "tomas", -2, "none", {"Estimate": 8}),
]

# The last project is the most recently changed one.
TASKS_BY_PROJECT_NAME = {
    "Studio move": STUDIO_MOVE_TASKS,
    "Hiring": HIRING_TASKS,
    "Harbour Café": HARBOUR_CAFE_TASKS,
    "Website refresh": WEBSITE_REFRESH_TASKS,
    "Launch": LAUNCH_TASKS,
}
