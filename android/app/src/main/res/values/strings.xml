<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name" translatable="false">Weekvoice</string>
    <string name="dictate_idea">Dictate idea</string>
    <string name="idea_not_saved">Couldn’t save your idea</string>
    <string name="idea_saved">Saved to your ideas</string>
    <string name="save_as_idea">Save as idea</string>
    <string name="widget_description">See when and where your next post goes out.</string>
    <string name="widget_name">Next post</string>
    <string name="widget_signed_out">Sign in to see your next post.</string>
</resources>
