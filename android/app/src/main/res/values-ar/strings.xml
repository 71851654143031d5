<resources>
    <string name="app_name">سفر سوق</string>
</resources>
