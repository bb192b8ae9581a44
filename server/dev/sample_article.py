"""A text that can be split, for the demo account and the article stand-in."""

TITLE = "Talk notes: what ten years of pricing workshops taught me"
SECTIONS = {
    "Start with the problem": (
        "Most pricing talks begin with a spreadsheet. The useful ones begin with what the buyer "
        "loses each month by doing nothing. Once that is on the wall, the price is a smaller "
        "number next to a larger one."
    ),
    "Offer three options": (
        "One offer asks for a yes or a no. Three offers ask which one fits. The smallest must "
        "solve the problem completely, or the choice is a trick and people notice."
    ),
    "Trade every discount": (
        "A discount without a reason tells the buyer that the first price was made up. Take "
        "something out of the scope, or ask for something in return, such as an earlier payment."
    ),
    "Say the price and wait": (
        "The silence after a price feels longer to the seller than to the buyer. Whoever fills it "
        "with explanations starts to negotiate against themselves. Practise saying it out loud."
    ),
}
